module.exports = {
  mutate: ['src/domain/**/*.ts'],
  ignorePatterns: ['build', 'docs'],
  // The plain command stops at the first failing file, which makes it faster than the Jest plugin.
  commandRunner: {
    command: 'jest --selectProjects=node --runInBand --bail test/domain test/reference test/store',
  },
  reporters: ['clear-text', 'progress'],
  clearTextReporter: { reportTests: false, logTests: false },
  timeoutMS: 60_000,
  thresholds: { high: 95, low: 95, break: 95 },
};
