// Xcode does not run in CI, so these tests check that the project's files agree.
import fs from 'node:fs';

import { describe, expect, test } from 'vitest';

import {
  APP_ID,
  findAll,
  findMissing,
  FONT_NAMES,
  getPath,
  INTERFACE_LANGS,
  readPlist,
  readSources,
  readText,
  readXcodeProject,
} from './support/nativeProjects.mjs';

const { objects, targets } = readXcodeProject();

test('every reference in the project resolves', () => {
  const referencedIds = findAll(JSON.stringify(objects), /"([0-9A-F]{24})"/g);

  expect(findMissing(referencedIds, Object.keys(objects))).toEqual([]);
});

test('the app builds and embeds both extensions', () => {
  const extensionNames = ['TolkaKeyboardExtension', 'TolkaShareExtension'];

  expect(targets.Tolka.dependencyNames).toEqual(extensionNames);
  expect(targets.Tolka.embeddedPaths).toEqual(
    extensionNames.map(name => `${name}.appex`),
  );
});

describe.each([
  ['Tolka', APP_ID],
  ['TolkaKeyboardExtension', `${APP_ID}.keyboard`],
  ['TolkaShareExtension', `${APP_ID}.share`],
])('target %s', (name, bundleId) => {
  const target = targets[name];
  const settings = target.getSettings('Release');
  const info = readPlist('ios', settings.INFOPLIST_FILE);
  const sources = target.directories
    .map(directory => readSources(`ios/${directory}`, /\.swift$/))
    .join('\n');

  test.each(['Debug', 'Release'])(
    'has its identifier and the package version in %s',
    configuration => {
      expect(target.getSettings(configuration)).toMatchObject({
        PRODUCT_BUNDLE_IDENTIFIER: bundleId,
        MARKETING_VERSION: JSON.parse(readText('package.json')).version,
        CODE_SIGN_ENTITLEMENTS: `${name}/${name}.entitlements`,
      });
    },
  );

  test('is entitled to the app group that its code opens', () => {
    expect(readPlist('ios', settings.CODE_SIGN_ENTITLEMENTS)).toEqual({
      'com.apple.security.application-groups': findAll(
        sources,
        /"(group\.[\w.]+)"/g,
      ),
    });
  });

  test('links each package product that it imports', () => {
    const products = findAll(
      readText('keyboard/swift/Package.swift'),
      /\.library\(name: "(\w+)"/g,
    );

    expect(
      findMissing(
        findAll(sources, /^import (Tolka\w+)/gm),
        target.linkedProducts,
      ),
    ).toEqual([]);
    expect(findMissing(target.linkedProducts, products)).toEqual([]);
  });

  test('has every resource and script that it refers to', () => {
    const paths = [
      ...target.resourcePaths,
      ...findAll(target.scripts, /\$SRCROOT\/([\w./-]+)/g),
    ];

    expect(paths.filter(path => !fs.existsSync(getPath('ios', path)))).toEqual(
      [],
    );
  });

  test('declares the interface languages and no cleartext exception', () => {
    expect(info.CFBundleLocalizations).toEqual(INTERFACE_LANGS);
    expect(info).not.toHaveProperty('NSAppTransportSecurity');
  });

  test('gives a reason for each required-reason API that it calls', () => {
    const manifest = readPlist(
      'ios',
      name === 'Tolka' ? '' : name,
      'PrivacyInfo.xcprivacy',
    );
    const code =
      sources +
      target.linkedProducts.map(product =>
        readSources(`keyboard/swift/Sources/${product}`, /\.swift$/),
      );
    const usedCategories = Object.entries({
      ActiveKeyboards: /activeInputModes/,
      DiskSpace: /volumeAvailableCapacity|systemFreeSize/,
      FileTimestamp: /[mM]odificationDate|creationDate/,
      SystemBootTime: /systemUptime|mach_absolute_time/,
      UserDefaults: /UserDefaults/,
    })
      .filter(([, pattern]) => pattern.test(code))
      .map(([category]) => `NSPrivacyAccessedAPICategory${category}`);

    const declaredCategories = manifest.NSPrivacyAccessedAPITypes.map(
      item => item.NSPrivacyAccessedAPIType,
    );
    expect(findMissing(usedCategories, declaredCategories)).toEqual([]);
  });
});

test.each([
  [
    'TolkaKeyboardExtension',
    'com.apple.keyboard-service',
    'UIInputViewController',
  ],
  ['TolkaShareExtension', 'com.apple.share-services', 'UIViewController'],
])('%s has its principal class', (name, extensionPoint, superclass) => {
  const extension = readPlist('ios', name, 'Info.plist').NSExtension;
  const className = extension.NSExtensionPrincipalClass.replace(
    '$(PRODUCT_MODULE_NAME).',
    '',
  );

  expect(extension.NSExtensionPointIdentifier).toBe(extensionPoint);
  expect(readSources(`ios/${name}`, /\.swift$/)).toContain(
    `class ${className}: ${superclass}`,
  );
});

test.each(['Tolka', 'TolkaShareExtension'])(
  '%s bundles and registers the fonts',
  name => {
    const { UIAppFonts } = readPlist('ios', name, 'Info.plist');

    expect(targets[name].resourcePaths).toContain('../assets/fonts');
    expect([...UIAppFonts].sort()).toEqual(
      FONT_NAMES.map(font => `fonts/${font}`),
    );
  },
);

test('the keyboard, which draws with the system font, bundles no fonts', () => {
  expect(targets.TolkaKeyboardExtension.resourcePaths).not.toContain(
    '../assets/fonts',
  );
  expect(readPlist('ios/TolkaKeyboardExtension/Info.plist')).not.toHaveProperty(
    'UIAppFonts',
  );
});

test('the app declares its scene delegate', () => {
  const { UISceneConfigurations } = readPlist(
    'ios/Tolka/Info.plist',
  ).UIApplicationSceneManifest;

  expect(
    UISceneConfigurations.UIWindowSceneSessionRoleApplication,
  ).toMatchObject([
    { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
  ]);
  expect(readText('ios/Tolka/SceneDelegate.swift')).toContain(
    'class SceneDelegate: UIResponder, UIWindowSceneDelegate',
  );
});

test('the keyboard requests Full Access, bundles its data and is the one that the app detects', () => {
  const keyboard = targets.TolkaKeyboardExtension;
  const extension = readPlist(
    'ios/TolkaKeyboardExtension/Info.plist',
  ).NSExtension;

  expect(extension.NSExtensionAttributes.RequestsOpenAccess).toBe(true);
  expect(keyboard.resourcePaths).toContain('../keyboard/data');
  expect(readSources('ios/Tolka', /\.swift$/)).toContain(
    `"${keyboard.getSettings('Release').PRODUCT_BUNDLE_IDENTIFIER}"`,
  );
});

test('each permission has a usage description in every interface language', () => {
  const keys = Object.keys(readPlist('ios/Tolka/Info.plist')).filter(key =>
    key.endsWith('UsageDescription'),
  );
  const { strings } = JSON.parse(readText('ios/Tolka/InfoPlist.xcstrings'));
  const permissionKeys = findAll(
    readText('ios/Podfile'),
    /^ {2}'(\w+?)(?:Only)?',$/gm,
  ).map(name => `NS${name}UsageDescription`);

  expect(findMissing(permissionKeys, keys)).toEqual([]);
  expect(keys.map(key => Object.keys(strings[key].localizations))).toEqual(
    keys.map(() => INTERFACE_LANGS),
  );
});

test('the Podfile installs a handler for each permission that the app requests', () => {
  const handlers = findAll(readText('ios/Podfile'), /^ {2}'(\w+)',$/gm).map(
    name => name.toUpperCase(),
  );
  const requested = findAll(
    readSources('src/services', /\.js$/),
    /PERMISSIONS\.IOS\.(\w+)/g,
  );

  expect(new Set(requested.map(name => name.replaceAll('_', '')))).toEqual(
    new Set(handlers),
  );
});

test('each exported Objective-C method has a Swift implementation', () => {
  const exportedNames = findAll(
    readSources('ios/Tolka', /\.m$/),
    /RCT_EXTERN_METHOD\(\s*(\w+)/g,
  );

  expect(
    findMissing(
      exportedNames,
      findAll(readSources('ios/Tolka', /\.swift$/), /func (\w+)\(/g),
    ),
  ).toEqual([]);
});

test('the share sheet has the colours of the theme', async () => {
  const { lightPalette, darkPalette } =
    await import('../src/theme/palettes.js');
  const pattern = /let (\w+) = makeColor\(light: 0x(\w+), dark: 0x(\w+)\)/g;
  const colors = [
    ...readText('ios/TolkaShareExtension/Theme.swift').matchAll(pattern),
  ];

  expect(
    colors.map(([, name, light, dark]) => [name, `#${light}`, `#${dark}`]),
  ).toEqual(
    colors.map(([, name]) => [name, lightPalette[name], darkPalette[name]]),
  );
});
