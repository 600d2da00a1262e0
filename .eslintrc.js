const NATIVE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  'expo',
  'expo-*',
  'react-native-fast-tflite',
  'react-native-nitro-modules',
  'react-native-vision-camera',
  'react-native-worklets-core',
  'vision-camera-resize-plugin',
];

const TOOLING = {
  group: ['**/dev', '**/scripts', '**/test'],
  message: 'App code must not import dev/, scripts/ or test/.',
};
const ADAPTERS = {
  group: ['**/native/**', ...NATIVE_LIBRARIES],
  message: 'Only index.js imports src/native/. Use the adapters prop.',
};
const SCREENS = {
  group: ['**/screens/**', '**/navigation/**'],
  message: 'Screens import components and hooks, not the reverse.',
};
const USER_INTERFACE = {
  group: ['components', 'context', 'hooks', 'navigation', 'screens'].map(
    directory => `**/${directory}/**`,
  ),
  message: 'Imports point from the user interface to services, not back.',
};
const REACT = {
  group: [
    'react',
    'react-native',
    'react-native-*',
    '@react-navigation/*',
    'lucide-react-native',
  ],
  message: 'Services and constants are plain JavaScript.',
};
const SERVICES = {
  group: ['**/services/**'],
  message: 'Constants, the theme and utilities must not import services.',
};
const ICON_BARREL = {
  name: 'lucide-react-native',
  message:
    'The barrel bundles every icon. Import lucide-react-native/icons/<name>.',
};

function restrictImports(files, patterns) {
  const options = { paths: [ICON_BARREL], patterns: [TOOLING, ...patterns] };
  return { files, rules: { 'no-restricted-imports': ['error', options] } };
}

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  ignorePatterns: ['!.*.js', 'android/', 'ios/', 'coverage/'],
  env: { es2022: true },
  globals: {
    performance: 'readonly',
    TextDecoder: 'readonly',
    TextEncoder: 'readonly',
  },
  overrides: [
    restrictImports(['index.js'], []),
    restrictImports(['App.js', 'src/**'], [ADAPTERS]),
    restrictImports(['src/{components,context,hooks}/**'], [ADAPTERS, SCREENS]),
    restrictImports(['src/native/**'], [USER_INTERFACE]),
    restrictImports(['src/services/**'], [ADAPTERS, USER_INTERFACE, REACT]),
    restrictImports(
      ['src/{constants,theme,utils}/**'],
      [ADAPTERS, USER_INTERFACE, REACT, SERVICES],
    ),
    { files: ['dev/**', 'test/browser/**'], env: { browser: true } },
    { files: ['*.config.js', 'dev/**', 'scripts/**'], env: { node: true } },
    { files: ['test/**'], env: { jest: true, node: true } },
  ],
};
