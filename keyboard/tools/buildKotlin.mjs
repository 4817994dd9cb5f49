import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { runCommand } from './runCommand.mjs';

const MODULE_DIRECTORY = fileURLToPath(new URL('../kotlin', import.meta.url));
const BUILD_DIRECTORY = path.join(MODULE_DIRECTORY, 'build', 'kotlinc');
const JAR_DIRECTORY = process.env.JAVA_LIBRARY_DIRECTORY ?? '/usr/share/java';

// Each source set is compiled against the ones before it.
const SOURCE_SETS = [
  { name: 'main', jarNames: ['gson.jar'] },
  { name: 'tool', jarNames: [] },
  { name: 'test', jarNames: ['junit4.jar', 'hamcrest.jar'] },
];

function getSourceDirectory(sourceSetName) {
  return path.join(MODULE_DIRECTORY, 'src', sourceSetName, 'kotlin');
}

/** Returns the paths of the source set's Kotlin files, relative to its source directory. */
export function listSourceFiles(sourceSetName) {
  const directory = getSourceDirectory(sourceSetName);

  return fs
    .readdirSync(directory, { recursive: true })
    .filter(file => file.endsWith('.kt'))
    .sort();
}

function getJarPath(jarName) {
  const jarPath = path.join(JAR_DIRECTORY, jarName);
  if (!fs.existsSync(jarPath)) {
    throw new Error(
      `${jarPath} is missing; set JAVA_LIBRARY_DIRECTORY to the directory that holds ${jarName}`,
    );
  }
  return jarPath;
}

function hashSources(sourceSetName, dependencyHash) {
  const hash = createHash('sha256').update(dependencyHash);
  for (const file of listSourceFiles(sourceSetName)) {
    hash.update(file);
    hash.update(
      fs.readFileSync(path.join(getSourceDirectory(sourceSetName), file)),
    );
  }
  return hash.digest('hex');
}

async function compileSourceSet(name, { classpath, friendPaths, outputPath }) {
  console.error(`Compiling the Kotlin source set "${name}"`);
  await runCommand(
    'kotlinc',
    [
      '-J-Xmx2g',
      // The compiler exits too soon to benefit from the optimizing JIT tier.
      '-J-XX:TieredStopAtLevel=1',
      '-J-XX:+UseSerialGC',
      ...['-jvm-target', '17', '-module-name', name],
      ...['-classpath', classpath.join(path.delimiter)],
      ...(name === 'main'
        ? ['-include-runtime', '-no-reflect']
        : [`-Xfriend-paths=${friendPaths.join(',')}`]),
      ...['-d', outputPath, getSourceDirectory(name)],
    ],
    // Callers may reserve stdout for their own output.
    { stdio: ['ignore', 2, 2] },
  );
}

/**
 * Compiles `sourceSetName` ('main', 'tool' or 'test') and the source sets it depends on, skipping
 * those whose sources are unchanged. Returns the classpath for `java -cp`.
 */
export async function buildKotlin(sourceSetName) {
  const lastIndex = SOURCE_SETS.findIndex(({ name }) => name === sourceSetName);
  if (lastIndex === -1) {
    throw new RangeError(`unknown Kotlin source set "${sourceSetName}"`);
  }
  fs.mkdirSync(BUILD_DIRECTORY, { recursive: true });

  const classpath = [];
  const friendPaths = [];
  let hash = '';
  for (const { name, jarNames } of SOURCE_SETS.slice(0, lastIndex + 1)) {
    classpath.push(...jarNames.map(getJarPath));
    hash = hashSources(name, hash);
    const outputPath = path.join(BUILD_DIRECTORY, `${name}.jar`);
    const hashPath = path.join(BUILD_DIRECTORY, `${name}.sha256`);
    if (
      !fs.existsSync(hashPath) ||
      fs.readFileSync(hashPath, 'utf8') !== hash
    ) {
      fs.rmSync(hashPath, { force: true });
      await compileSourceSet(name, { classpath, friendPaths, outputPath });
      fs.writeFileSync(hashPath, hash);
    }
    classpath.push(outputPath);
    friendPaths.push(outputPath);
  }
  return classpath.join(path.delimiter);
}
