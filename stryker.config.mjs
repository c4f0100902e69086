// See docs/testing.md. Jest would reload every module for each mutant; Mocha loads them once.
export default {
  mutate: ['src/{domain,wording,report}/**/*.ts'],
  testRunner: 'mocha',
  mochaOptions: {
    spec: ['__tests__/support/mutationSuite.js'],
    require: ['tsx/cjs'],
    // Tests with this word in their title take seconds each.
    grep: '^(?!.*simulated)',
    'no-config': true,
  },
  coverageAnalysis: 'perTest',
  ignoreStatic: true,
  // Only these are copied to the sandbox.
  ignorePatterns: ['/*', '!/{src,scripts,bench,__tests__,package.json,app.json}'],
  disableTypeChecks: false,
  concurrency: 2,
  // A mutant that loops can keep allocating.
  testRunnerNodeArgs: ['--max-old-space-size=1024'],
  reporters: ['clear-text', 'progress-append-only', 'html', 'json'],
  clearTextReporter: { reportTests: false, logTests: false, allowColor: false },
  htmlReporter: { fileName: 'test-results/mutation.html' },
  jsonReporter: { fileName: 'test-results/mutation.json' },
};
