import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { XMLParser } from 'fast-xml-parser';
import { parse as parsePlist } from 'plist';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export function getPath(...segments) {
  return path.join(REPOSITORY_DIRECTORY, ...segments);
}

export function readText(...segments) {
  return fs.readFileSync(getPath(...segments), 'utf8');
}

export function readPlist(...segments) {
  return parsePlist(readText(...segments));
}

/** Every element is an array, and each attribute is a field named without its namespace. */
export function readXml(...segments) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(readText(...segments));
}

/** Returns the paths, from the repository root, of the files under `directory` that match `pattern`. */
export function listFiles(directory, pattern) {
  return fs
    .readdirSync(getPath(directory), { recursive: true })
    .filter(file => pattern.test(file))
    .map(file => path.join(directory, file));
}

/** Returns the concatenated text of the files that listFiles finds. */
export function readSources(directory, pattern) {
  return listFiles(directory, pattern)
    .map(file => readText(file))
    .join('\n');
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findAll(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

/** Returns the project's objects by id, and a summary of each target by name. */
export function readXcodeProject() {
  const { objects, rootObject } = parseXcodeProject(
    readText('ios/Tolka.xcodeproj/project.pbxproj'),
  );
  const project = objects[rootObject];
  const resolve = ids => ids.map(id => objects[id]);

  function getSettings(owner, name) {
    const { buildConfigurations } = objects[owner.buildConfigurationList];
    return resolve(buildConfigurations).find(item => item.name === name)
      .buildSettings;
  }

  function summarizeTarget(target) {
    const phases = resolve(target.buildPhases);
    const getBuildFiles = isa =>
      phases
        .filter(phase => phase.isa === isa)
        .flatMap(phase => resolve(phase.files));
    const getPaths = isa =>
      getBuildFiles(isa).map(file => objects[file.fileRef].path);
    return {
      getSettings: name => ({
        ...getSettings(project, name),
        ...getSettings(target, name),
      }),
      directories: resolve(target.fileSystemSynchronizedGroups).map(
        group => group.path,
      ),
      resourcePaths: getPaths('PBXResourcesBuildPhase'),
      embeddedPaths: getPaths('PBXCopyFilesBuildPhase'),
      linkedProducts: getBuildFiles('PBXFrameworksBuildPhase')
        .filter(file => file.productRef)
        .map(file => objects[file.productRef].productName),
      dependencyNames: resolve(target.dependencies).map(
        item => objects[item.target].name,
      ),
      scripts: phases.map(phase => phase.shellScript ?? '').join('\n'),
    };
  }

  const targets = resolve(project.targets).map(target => [
    target.name,
    summarizeTarget(target),
  ]);
  return { objects, targets: Object.fromEntries(targets) };
}

export const APP_ID = 'app.tolka';
export const ANDROID_DIRECTORY = 'android/app/src/main';
export const INTERFACE_LANGS = fs
  .readdirSync(getPath('src/i18n/locales'))
  .sort();
export const FONT_NAMES = fs
  .readdirSync(getPath('assets/fonts'))
  .filter(name => name.endsWith('.ttf'));

export function findMissing(expectedItems, items) {
  return expectedItems.filter(item => !items.includes(item));
}
