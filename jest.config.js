const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

const screensOn = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
  moduleNameMapper,
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,scripts}/**/*.test.ts'],
      moduleNameMapper,
    },
    screensOn('ios'),
    screensOn('android'),
  ],
};
