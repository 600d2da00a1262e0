const transformIgnorePatterns = [
  'node_modules/(?!(@react-native|@react-navigation|@expo|expo|react-error-boundary|react-native|standard-navigation|vision-camera))',
  'node_modules/react-native-worklets-core/(src/)?plugin',
];

function createNodeProject(name) {
  return {
    displayName: name,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/test/${name}/**/*.test.js`],
  };
}

function createAppProject(name, platform) {
  return {
    displayName: `${name}-${platform}`,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/${name}/**/*.test.js`],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpReactNative.js'],
    transformIgnorePatterns,
    // The preset does not transform .mjs, so load the icons' CommonJS build.
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  // The first render in a worker includes Babel's transform of React Native.
  testTimeout: 60_000,
  projects: [
    createNodeProject('unit'),
    createNodeProject('scripts'),
    createNodeProject('project'),
    createNodeProject('bundles'),
    {
      ...createAppProject('acceptance', 'android'),
      fakeTimers: { enableGlobally: true },
    },
    createAppProject('native', 'android'),
    createAppProject('native', 'ios'),
  ],
};
