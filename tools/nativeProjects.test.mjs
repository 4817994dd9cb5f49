// Checks the names by which JavaScript and the two native projects refer to each other.
import fs from 'node:fs';

import { expect, test } from 'vitest';

import {
  ANDROID_DIRECTORY,
  findAll,
  findMissing,
  getPath,
  readSources,
  readText,
} from './support/nativeProjects.mjs';

const androidMethods = findAll(
  readSources(ANDROID_DIRECTORY, /\.kt$/),
  /@ReactMethod\s+fun (\w+)/g,
);
const iosMethods = findAll(
  readSources('ios/Tolka', /\.m$/),
  /RCT_EXTERN_METHOD\(\s*(\w+)/g,
);
const findCalls = file => [
  ...new Set(
    findAll(readText('src/services', file), /nativeModule\s*\.(\w+)\(/g),
  ),
];

test('the keyboard bridge calls only methods that each platform exports', () => {
  expect(findMissing(findCalls('keyboardBridge.js'), androidMethods)).toEqual([
    'getDocumentUri',
  ]);
  expect(findMissing(findCalls('keyboardBridge.js'), iosMethods)).toEqual([
    'showKeyboardPicker',
  ]);
});

test('the share inbox calls only methods that Android exports', () => {
  expect(findMissing(findCalls('shareInbox.js'), androidMethods)).toEqual([]);
});

test('the Android package lists each module under the name that JavaScript reads', () => {
  const moduleNames = findAll(
    readSources('src/services', /(?<!\.test)\.js$/),
    /NativeModules\.(\w+)/g,
  );
  const listedNames = [
    ...findAll(
      readText(ANDROID_DIRECTORY, 'java/app/tolka/bridge/TolkaPackage.kt'),
      /"(\w+)" to/g,
    ),
    ...findAll(
      readSources(ANDROID_DIRECTORY, /Module\.kt$/),
      /const val NAME = "(\w+)"/g,
    ),
  ];

  expect(findMissing(moduleNames, listedNames)).toEqual([]);
});

test('both platforms start the component that JavaScript registers', () => {
  expect(readText('src/registerApp.js')).toMatch(
    /registerComponent\(\s*'Tolka'/,
  );
  expect(
    readText(ANDROID_DIRECTORY, 'java/app/tolka/MainActivity.kt'),
  ).toContain('getMainComponentName(): String = "Tolka"');
  expect(readText('ios/Tolka/SceneDelegate.swift')).toContain(
    'withModuleName: "Tolka"',
  );
});

test('each default layout exists', () => {
  const layoutIds = findAll(
    readText('src/store/extensions/defaultLayouts.js'),
    /^ {2}\w+: '([\w-]+)',$/gm,
  );

  expect(
    findMissing(
      layoutIds.map(id => `${id}.json`),
      fs.readdirSync(getPath('keyboard/data/layouts')),
    ),
  ).toEqual([]);
});
