import { defineConfig } from 'vitest/config';

// Jest runs the React Native tests (src/**/*.test.js). Vitest runs those that need the emulators.
export default defineConfig({
  test: {
    globalSetup: 'dev/stack/globalSetup.mjs',
    testTimeout: 90_000,
    hookTimeout: 180_000,
    maxWorkers: 2,
    silent: 'passed-only',
    projects: [
      {
        extends: true,
        test: {
          name: 'node',
          include: [
            '{functions,dev/functions}/**/*.test.js',
            '{e2e/server,tools,keyboard/tools}/**/*.test.mjs',
          ],
          exclude: ['**/node_modules/**'],
        },
      },
      {
        extends: true,
        test: { name: 'keyboard', include: ['e2e/keyboard/**/*.test.mjs'] },
      },
      {
        extends: true,
        test: {
          name: 'browser',
          globalSetup: 'e2e/support/globalSetup.mjs',
          expect: { poll: { timeout: 20_000 } },
          include: ['e2e/browser/**/*.test.mjs'],
        },
      },
    ],
  },
});
