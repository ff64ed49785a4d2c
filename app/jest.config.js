const standIns = {
  '@react-native-clipboard/clipboard': 'clipboard.ts',
  '@react-native-community/datetimepicker': 'dateTimePicker.tsx',
  '@react-native-community/netinfo': 'netInfo.ts',
  '@react-native-documents/picker': 'documentPicker.ts',
  'react-native-fs': 'fs.ts',
  'react-native-geolocation-service': 'geolocation.ts',
  'react-native-haptic-feedback': 'haptics.ts',
  'react-native-html-to-pdf': 'htmlToPdf.ts',
  'react-native-image-picker': 'imagePicker.ts',
  'react-native-keychain': 'keychain.ts',
  'react-native-notify-kit': 'notifyKit.ts',
  'react-native-quick-sqlite': 'quickSqlite.ts',
  'react-native-share': 'share.ts',
  'react-native-sound': 'sound.ts',
  'react-native-vision-camera': 'visionCamera.tsx',
};

/** Packages that ship JSX, Flow or ES modules. */
const untranspiled = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.{ts,tsx}'],
  cacheDirectory: '<rootDir>/../.cache/jest',
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: Object.fromEntries(
    Object.entries(standIns).map(([name, file]) => [
      `^${name}$`,
      `<rootDir>/test/native/${file}`,
    ]),
  ),
  transform: {
    '\\.(js|mjs|ts|tsx)$': [
      'babel-jest',
      { configFile: require.resolve('./babel.config.js') },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
  // A first run transpiles React Native inside the first test that draws.
  testTimeout: 60_000,
};
