import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { getLanguage } from '@tolka/common';
import { describe, expect, test } from 'vitest';

const DATA_DIRECTORY = new URL('../data/', import.meta.url);

function readData(path) {
  return JSON.parse(readFileSync(new URL(path, DATA_DIRECTORY), 'utf8'));
}

function listNames(directory) {
  return readdirSync(new URL(directory, DATA_DIRECTORY)).map(file =>
    basename(file, '.json'),
  );
}

function listPlaceholders(strings) {
  return Object.entries(strings).map(([key, text]) => [
    key,
    text.match(/\{\d\}/g)?.sort(),
  ]);
}

function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(listNames('strings'))(
  'the %s strings have the keys and placeholders of the English ones',
  name => {
    expect(listPlaceholders(readData(`strings/${name}.json`))).toEqual(
      listPlaceholders(readData('strings/en.json')),
    );
  },
);

test.each(listNames('layouts'))(
  'the %s layout has its file name as id and a translation language',
  name => {
    const layout = readData(`layouts/${name}.json`);

    expect(layout.id).toBe(name);
    expect(getLanguage(layout.languageCode)).toBeDefined();
  },
);

const LATIN = 'abcdefghijklmnopqrstuvwxyz';

test.each([
  ['ar', 'ابتثجحخدذرزسشصضطظعغفقكلمنهويءأإآؤئةى'],
  ['de', `${LATIN}äöüß`],
  ['en', LATIN],
  ['es', `${LATIN}áéíóúüñ¿¡`],
  ['fr', `${LATIN}àâæçéèêëîïôœùûüÿ`],
  ['id', LATIN],
  ['it', `${LATIN}àèéìòù`],
  ['ko', 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎㅏㅐㅑㅒㅓㅔㅕㅖㅗㅛㅜㅠㅡㅣ'],
  ['nl', `${LATIN}éëïöü`],
  ['pl', `${LATIN}ąćęłńóśźż`],
  ['pt', `${LATIN}áâãàçéêíóôõú`],
  ['ru', 'абвгдеёжзийклмнопрстуфхцчшщъыьэюя'],
  ['tr', `${LATIN}çğıöşü`],
  ['uk', 'абвгґдеєжзиіїйклмнопрстуфхцчшщьюя'],
  ['vi', `${LATIN}ăâđêôơư`],
])('the %s layout has every letter of its alphabet', (name, alphabet) => {
  const { rows, alternates } = readData(`layouts/${name}.json`);

  const keys = [...rows, ...Object.values(alternates)].join(' ').split(' ');

  expect(keys).toEqual(expect.arrayContaining([...alphabet]));
});

describe.each(Object.entries(readData('colors.json')))(
  'the %s colours',
  (_, colors) => {
    test.each([
      ['text', 'key'],
      ['text', 'functionKey'],
      ['text', 'popup'],
      ['text', 'primaryContainer'],
      ['textSecondary', 'background'],
      ['textSecondary', 'key'],
      ['textSecondary', 'functionKey'],
      ['textSecondary', 'primaryContainer'],
      ['primary', 'key'],
      ['primary', 'primaryContainer'],
      ['onPrimary', 'primary'],
      ['warning', 'warningSurface'],
    ])('give %s on %s a contrast of at least 4.5', (foreground, background) => {
      expect(
        getContrast(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    });
  },
);
