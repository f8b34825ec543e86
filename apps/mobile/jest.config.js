const SCRIPTS = '\\.[jt]sx?$'

const project = platform => {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    // It names the cache's folder, and would otherwise follow from the checkout's path.
    id: `adoption-${platform}`,
    transform: {
      [SCRIPTS]: ['<rootDir>/src/__tests__/support/transformer.js', preset.transform[SCRIPTS][1]],
    },
    testMatch: ['<rootDir>/src/**/*.native.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/native-setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    // These packages ship only ES modules.
    transformIgnorePatterns: preset.transformIgnorePatterns.map(pattern =>
      pattern.replace('(?!(', '(?!(@shopify/flash-list|@gorhom|')
    ),
  }
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/src/__tests__/whole-app/server/global-setup.js',
  // In CI longer suites run alongside.
  maxWorkers: process.env.CI ? '25%' : '50%',
  // An app never ends by itself, so a test may leave one of its timers running.
  forceExit: true,
  testTimeout: 180_000,
}
