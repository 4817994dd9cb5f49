// Usage: npm run test:keyboard -- [kotlin|swift|viewer] [filter]
// Runs the native cores' tests. `viewer` drives the Kotlin core in a browser.
// `filter` is a substring of the names of the test classes, or the viewer's test files, to run.
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { FUNCTIONS_URL, getUrl } from '../../dev/stack/addresses.mjs';
import { ensureEmulators } from '../../dev/stack/ensureStack.mjs';
import { buildKotlin, listSourceFiles } from './buildKotlin.mjs';
import { runCommand } from './runCommand.mjs';

const commandOptions = {
  cwd: fileURLToPath(new URL('../..', import.meta.url)),
  env: {
    ...process.env,
    TOLKA_AUTH_URL: getUrl('auth'),
    TOLKA_FUNCTIONS_URL: FUNCTIONS_URL,
  },
};

async function testKotlin(filter = '') {
  const classNames = listSourceFiles('test')
    .filter(file => file.endsWith('Test.kt'))
    .map(file => file.replace(/\.kt$/, '').replaceAll(path.sep, '.'))
    .filter(className => className.includes(filter));
  if (classNames.length === 0) {
    throw new Error(`no Kotlin test class name contains "${filter}"`);
  }
  const classpath = await buildKotlin('test');
  await runCommand(
    'java',
    [
      ...['-Dfile.encoding=UTF-8', '-cp', classpath],
      ...['org.junit.runner.JUnitCore', ...classNames],
    ],
    commandOptions,
  );
}

async function testSwift(filter) {
  await runCommand(
    'swift',
    [
      ...[
        'test',
        '--disable-swift-testing',
        '--package-path',
        'keyboard/swift',
      ],
      ...(filter ? ['--filter', filter] : []),
    ],
    commandOptions,
  );
}

async function testViewer(filter) {
  await runCommand(
    'npx',
    ['vitest', 'run', '--project', 'keyboard', ...(filter ? [filter] : [])],
    commandOptions,
  );
}

const TEST_RUNNERS = {
  kotlin: testKotlin,
  swift: testSwift,
  viewer: testViewer,
};

const [suiteName, filter] = process.argv.slice(2);
if (suiteName && !Object.hasOwn(TEST_RUNNERS, suiteName)) {
  console.error(
    `suite must be one of ${Object.keys(TEST_RUNNERS).join(', ')}, not "${suiteName}"`,
  );
  process.exit(2);
}

const stopEmulators = await ensureEmulators();
try {
  for (const name of suiteName ? [suiteName] : Object.keys(TEST_RUNNERS)) {
    await TEST_RUNNERS[name](filter);
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await stopEmulators();
}
