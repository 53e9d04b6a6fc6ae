const { devDependencies } = require('./package.json');

const PRESET = 'module:@react-native/babel-preset';
// Without the runtime's version, Babel copies its newer helpers into every module.
const PRESET_OPTIONS = { enableBabelRuntime: devDependencies['@babel/runtime'] };

const isScreenImport = specifier => specifier.includes('/screens/');

module.exports = {
  presets: [[PRESET, PRESET_OPTIONS]],
  plugins: [['transform-inline-environment-variables', { include: ['API_URL'] }]],
  overrides: [
    {
      // Evaluates a screen on first use. Metro's inlineRequires does not defer a default import.
      include: ['./src/navigation', './src/products'],
      presets: [[PRESET, { ...PRESET_OPTIONS, lazyImportExportTransform: isScreenImport }]],
    },
  ],
};
