// Builds the release JavaScript bundle and its Hermes bytecode for both platforms into build/,
// and fails if one holds dev code, an emulator address or a key, or exceeds the size budget.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_SIZE = 8_000_000;
const FORBIDDEN_TEXT = /demo-tolka|127\.0\.0\.1:\d|AIza[\w-]{35}/;
const NON_PRODUCTION_SOURCE = /^(dev|e2e|benchmarks)\//;
const HERMESC_DIRECTORIES = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

function buildBundle(platform) {
  const bundlePath = `build/${platform}/index.bundle`;
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  execFileSync(
    'node_modules/.bin/react-native',
    [
      'bundle',
      `--platform=${platform}`,
      `--assets-dest=${path.dirname(bundlePath)}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  return bundlePath;
}

function assertProductionOnly(bundlePath, bytecode) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devSource = sources
    .map(source => path.relative('.', source))
    .find(source => NON_PRODUCTION_SOURCE.test(source));
  const forbiddenText = bytecode.toString('latin1').match(FORBIDDEN_TEXT)?.[0];
  if (devSource || forbiddenText) {
    throw new Error(`${bundlePath} contains ${devSource ?? forbiddenText}`);
  }
}

/** Compiles with the flags of a release build and returns the bytecode. */
function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return readFileSync(bytecodePath);
}

for (const platform of ['android', 'ios']) {
  const bundlePath = buildBundle(platform);
  const bytecode = compileBytecode(bundlePath);
  assertProductionOnly(bundlePath, bytecode);
  const bytecodeSize = bytecode.length;
  console.log(
    `${platform}: ${(bytecodeSize / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
  if (bytecodeSize > MAX_BYTECODE_SIZE) {
    throw new RangeError(
      `the ${platform} bytecode has ${bytecodeSize} bytes; the limit is ${MAX_BYTECODE_SIZE}`,
    );
  }
}
