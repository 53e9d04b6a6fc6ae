const { devDependencies } = require('./package.json');

const PRESET = 'module:@react-native/babel-preset';
// Without the runtime's version, Babel copies its newer helpers into every module.
const PRESET_OPTIONS = { enableBabelRuntime: devDependencies['@babel/runtime'] };

module.exports = {
  presets: [[PRESET, PRESET_OPTIONS]],
  plugins: [['transform-inline-environment-variables', { include: ['API_URL'] }]],
  overrides: [
    {
      // Jest evaluates the app's modules on first use, as Metro's inlineRequires does on a phone.
      include: './src',
      exclude: /__tests__/,
      env: {
        test: { presets: [[PRESET, { ...PRESET_OPTIONS, lazyImportExportTransform: () => true }]] },
      },
    },
  ],
};
