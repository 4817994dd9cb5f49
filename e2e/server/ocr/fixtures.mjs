import { readFileSync } from 'node:fs';

/** The sign in each fixture: `[name, sourceLang, font, text]`. drawFixtures.mjs draws them. */
export const SIGNS = [
  ['french', 'fr', 'Noto Serif', 'Entrée réservée aux élèves'],
  ['vietnamese', 'vi', 'Noto Sans', 'Bún chả và nước mía'],
  ['japanese', 'ja', 'Noto Sans CJK JP', '駅はこちらです'],
  ['simplified', 'zh-Hans', 'Noto Sans CJK SC', '图书馆请保持安静'],
  ['traditional', 'zh-Hant', 'Noto Sans CJK TC', '圖書館請保持安靜'],
  ['korean', 'ko', 'Noto Sans CJK KR', '신발을 벗어 주세요'],
  ['russian', 'ru', 'Noto Sans', 'Выход в город закрыт'],
  ['arabic', 'ar', 'Noto Naskh Arabic', 'ممنوع التدخين هنا'],
  ['thai', 'th', 'Noto Looped Thai', 'กรุณาถอดรองเท้า'],
  ['hindi', 'hi', 'Noto Sans Devanagari', 'कृपया यहाँ बैठें'],
];

export function getFixtureUrl(name) {
  return new URL(`fixtures/${name}.png`, import.meta.url);
}

export function readFixture(name) {
  return readFileSync(getFixtureUrl(name));
}
