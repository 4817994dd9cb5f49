// Writes the notices that the Licences screen shows. It reads the packages that ship from the
// source maps in build/, so run `npm run bundle` first.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'src/screens/Licences/notices.json';
const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENCE_FILE_NAME = /^(licen[cs]e|copying)/i;

const DATA_NOTICES = [
  ['Inter', 'OFL-1.1', 'assets/fonts/OFL.txt'],
  [
    'Mozc dictionary',
    'BSD-3-Clause, IPAdic',
    'keyboard/data/japanese/NOTICE.txt',
  ],
  [
    'Keyboard word lists',
    'CC-BY-SA-4.0',
    'keyboard/data/dictionaries/NOTICE.txt',
  ],
  ['Emojibase', 'MIT', 'node_modules/emojibase-data/LICENSE'],
];

/** Joins hard-wrapped lines, so that the text reflows on a narrow screen. */
function readNoticeText(filePath) {
  return readFileSync(filePath, 'utf8')
    .split(/\r?\n\s*\n/)
    .map(paragraph =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean)
    .join('\n\n');
}

function listShippedPackageDirectories() {
  const sources = ['android', 'ios'].flatMap(
    platform =>
      JSON.parse(readFileSync(`build/${platform}/index.bundle.map`, 'utf8'))
        .sources,
  );
  return [
    ...new Set(
      sources
        .map(source => source.match(PACKAGE_DIRECTORY)?.[0])
        .filter(Boolean),
    ),
  ];
}

function readPackageNotice(directory) {
  const { name, license, author } = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const fileName = readdirSync(directory).find(candidate =>
    LICENCE_FILE_NAME.test(candidate),
  );
  const copyright = author
    ? `Copyright ${(author.name ?? author).replace(/\s*[<(].*/, '')}. `
    : '';
  const text = fileName
    ? readNoticeText(path.join(directory, fileName))
    : `${copyright}Licensed under ${license}: https://spdx.org/licenses/${license}.html`;
  return { name, licence: license, text };
}

const packageNotices = new Map(
  listShippedPackageDirectories()
    .map(readPackageNotice)
    .map(notice => [notice.name, notice]),
);
const notices = {
  data: DATA_NOTICES.map(([name, licence, filePath]) => ({
    name,
    licence,
    text: readNoticeText(filePath),
  })),
  software: [...packageNotices.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  ),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 2)}\n`);
console.log(
  `${OUTPUT_PATH}: ${notices.data.length + notices.software.length} notices`,
);
