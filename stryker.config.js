const { projects } = require('./jest.config');

const nodeProject = projects.find((project) => project.displayName === 'node');

module.exports = {
  mutate: ['src/domain/**/*.ts'],
  ignorePatterns: ['build', 'docs'],
  testRunner: 'jest',
  // The property tests would multiply the run time, so every mutant must fail an example test.
  jest: {
    config: { ...nodeProject, projects: undefined, testPathIgnorePatterns: ['/properties/'] },
  },
  reporters: ['clear-text', 'progress'],
  clearTextReporter: { reportTests: false, logTests: false },
  thresholds: { high: 95, low: 95, break: 95 },
};
