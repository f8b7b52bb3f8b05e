const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@?firebase',
  '@gorhom',
  '@shopify',
  'lucide',
  'uuid',
  'p-limit',
  'yocto-queue',
  'uqr',
  'read-excel-file',
  'standard-navigation',
  '@?otplib',
  '@noble',
  '@scure',
];

const createProject = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/app/**/*.test.js'],
    modulePathIgnorePatterns: ['/\\.cache/', '<rootDir>/dist/'],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
};

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
