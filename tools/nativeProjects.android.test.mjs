// The Android SDK does not run in CI, so these tests check that the project's files agree.
import { expect, test } from 'vitest';

import {
  ANDROID_DIRECTORY,
  APP_ID,
  findAll,
  findMissing,
  FONT_NAMES,
  INTERFACE_LANGS,
  listFiles,
  readSources,
  readText,
  readXml,
} from './support/nativeProjects.mjs';

const [manifest] = readXml(ANDROID_DIRECTORY, 'AndroidManifest.xml').manifest;
const [application] = manifest.application;
const components = [
  ...application.activity,
  ...application.service,
  ...application.provider,
];
const gradleScript = readText('android/app/build.gradle');
const kotlinSources = readSources(ANDROID_DIRECTORY, /\.kt$/);

test.each([application, ...components])('$name has a class', ({ name }) => {
  const source = readText(
    ANDROID_DIRECTORY,
    'java',
    `${(APP_ID + name).replaceAll('.', '/')}.kt`,
  );

  expect(source).toContain(`class ${name.split('.').at(-1)}`);
});

test('requests only the permissions that the app uses', () => {
  const permissions = manifest['uses-permission'].filter(
    ({ node }) => node !== 'remove',
  );

  expect(permissions.map(({ name }) => name.split('.').at(-1))).toEqual([
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('handles shares, the selection menu and keyboard input', () => {
  const filters = components.flatMap(
    component => component['intent-filter'] ?? [],
  );

  expect(
    filters.map(({ action, data = [] }) => [
      action[0].name,
      ...data.map(item => item.mimeType),
    ]),
  ).toEqual([
    ['android.intent.action.MAIN'],
    ['android.intent.action.SEND', 'text/plain', 'image/*'],
    ['android.intent.action.SEND_MULTIPLE', 'image/*'],
    ['android.intent.action.PROCESS_TEXT', 'text/plain'],
    ['android.view.InputMethod'],
  ]);
});

test('lets only the system bind the keyboard', () => {
  expect(application.service).toMatchObject([
    { permission: 'android.permission.BIND_INPUT_METHOD' },
  ]);
});

test('does not export the provider, whose authority its client uses', () => {
  expect(application.provider).toMatchObject([
    { exported: 'false', authorities: '${applicationId}.shared' },
  ]);
  expect(kotlinSources).toContain('"content://${context.packageName}.shared"');
});

test('has no backups, and no cleartext or debug key in release', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    usesCleartextTraffic: '${usesCleartextTraffic}',
  });
  expect(findAll(gradleScript, /signingConfig = (.+)/g)).toEqual([
    'signingConfigs.findByName("upload")',
  ]);
});

test('defines every resource that XML or Kotlin refers to', () => {
  const values = readSources(`${ANDROID_DIRECTORY}/res/values`, /\.xml$/);
  const definedNames = [
    ...[...values.matchAll(/<(\w+) name="(\w+)"/g)].map(
      ([, type, name]) => `${type}/${name}`,
    ),
    ...listFiles(`${ANDROID_DIRECTORY}/res`, /\.xml$/).map(file =>
      file.replace(/.*\/res\/(\w+).*\/(\w+)\.xml/, '$1/$2'),
    ),
    ...FONT_NAMES.map(name => `font/${name.replace('.ttf', '')}`),
  ];
  // AppCompat defines the resources named abc_*.
  const usedNames = [
    ...findAll(
      readSources(ANDROID_DIRECTORY, /\.xml$/),
      /[">]@(\w+\/(?!abc_)\w+)/g,
    ),
    ...findAll(kotlinSources, /(?<![.\w])R\.(\w+\.\w+)/g).map(name =>
      name.replace('.', '/'),
    ),
  ];

  expect(findMissing(usedNames, definedNames)).toEqual([]);
});

test('defines every class and function that the app imports from itself or the keyboard core', () => {
  const sources =
    kotlinSources + readSources('keyboard/kotlin/src/main', /\.kt$/);
  const definedNames = findAll(
    sources,
    /\b(?:class|interface|object|typealias|val|fun)\s+(?:<.+?> )?(?:\w+\.)?(?!interface)(\w+)/g,
  );
  const importedNames = findAll(
    kotlinSources,
    /^import app\.tolka\.[\w.]+\.(\w+)$/gm,
  );

  expect(findMissing(importedNames, definedNames)).toEqual([]);
});

test.each(INTERFACE_LANGS.filter(code => code !== 'en'))(
  'has its strings in %s',
  code => {
    const getNames = directory =>
      findAll(
        readText(ANDROID_DIRECTORY, 'res', directory, 'strings.xml'),
        /name="(\w+)">/g,
      );

    expect(getNames(`values-${code}`)).toEqual(getNames('values'));
  },
);

test('stores the dictionaries uncompressed', () => {
  expect(
    listFiles('keyboard/data/dictionaries', /\.(?!bin$|json$|md$|txt$)\w+$/),
  ).toEqual([]);
  expect(gradleScript).toContain('noCompress.add("bin")');
});
