const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
];

export default {
  globalSetup: '<rootDir>/mobile/test/startServer.ts',
  globalTeardown: '<rootDir>/mobile/test/stopServer.ts',
  testTimeout: 180_000,
  projects: ['android', 'ios'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile', '<rootDir>/dev/app'],
    testMatch: ['**/*.test.ts?(x)'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/mobile/test/nativeModules.tsx',
    ],
    setupFilesAfterEnv: ['<rootDir>/mobile/test/isolateFiles.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/mobile/src/$1',
      // Node has neither the phone's XMLHttpRequest nor its WebSocket.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      '^ws$': '<rootDir>/node_modules/ws/index.js',
    },
  })),
};
