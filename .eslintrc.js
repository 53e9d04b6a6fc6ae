const PHONE_ONLY_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@react-native-documents/viewer',
  'react-native-fs',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-maps',
  'react-native-share',
].map(name => ({ name, message: 'Call it through useDevice().' }));
const NETWORK_LIBRARIES = ['axios', 'socket.io-client'].map(name => ({
  name,
  message: 'Call it through a module of src/api.',
}));
const DEV_PATTERN = { group: ['**/dev/**'], message: 'Shipped code must not import dev/.' };

const restrictImports = paths => ({
  'no-restricted-imports': ['error', { paths, patterns: [DEV_PATTERN] }],
});

// Node and the browser preview have these, so no test would notice that a phone may not.
const PHONE_RULES = {
  'no-restricted-globals': [
    'error',
    ...[
      'Buffer',
      'document',
      'Intl',
      'localStorage',
      'structuredClone',
      'TextDecoder',
      'window',
    ].map(name => ({ name, message: 'A phone lacks it, or its result depends on the OS.' })),
  ],
  'no-restricted-properties': [
    'error',
    ...['groupBy', 'toLocaleDateString', 'toLocaleString', 'toLocaleTimeString', 'toSorted'].map(
      property => ({ property, message: 'Hermes may lack it, or its result depends on the OS.' }),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator="&&"] > .left:matches([name=/(Count|Paise)$/], [property.name=/(Count|Paise|^length)$/])',
      message: 'Compare the number: a 0 would be rendered outside <Text>.',
    },
  ],
  'react-native/no-raw-text': ['error', { skip: ['CustomerViewNotice', 'Notice'] }],
  'react-native/no-unused-styles': 'error',
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'server/', 'test-results/', '.dev-data/'],
  rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  overrides: [
    {
      files: ['App.js', 'src/**'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        ...PHONE_RULES,
        ...restrictImports([...PHONE_ONLY_LIBRARIES, ...NETWORK_LIBRARIES]),
      },
    },
    {
      files: ['src/api/*.js'],
      rules: restrictImports(PHONE_ONLY_LIBRARIES),
    },
    { files: ['src/device/*.js'], rules: restrictImports(NETWORK_LIBRARIES) },
    { files: ['dev/preview/**', 'e2e/**'], env: { browser: true } },
    {
      files: ['*.mjs', 'bench/**', 'dev/**', 'e2e/**', 'scripts/**', '*.config.js'],
      env: { node: true, es2022: true },
      parser: '@babel/eslint-parser',
    },
    { files: ['e2e/**'], rules: { 'jest/valid-expect': 'off' } },
  ],
};
