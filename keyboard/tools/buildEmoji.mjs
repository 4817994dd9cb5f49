// Writes keyboard/data/emoji.json from emojibase-data.
import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const emojiRecords = createRequire(import.meta.url)(
  'emojibase-data/en/data.json',
);

const MAX_EMOJI_VERSION = 15;
const GROUP_BY_CATEGORY = {
  smileys: 0,
  people: 1,
  nature: 3,
  food: 4,
  travel: 5,
  activities: 6,
  objects: 7,
  signs: 8,
  flags: 9,
};

const records = emojiRecords
  .filter(record => record.version <= MAX_EMOJI_VERSION)
  .sort((first, second) => first.order - second.order);

/** Joins the emoji with spaces, dropping the variation selector where emoji is the default presentation. */
function joinEmoji(list) {
  return list
    .map(({ emoji }) =>
      emoji.replace(/^(\p{Emoji_Presentation})\uFE0F$/u, '$1'),
    )
    .join(' ');
}

const categories = Object.entries(GROUP_BY_CATEGORY).map(([id, group]) => ({
  id,
  emoji: joinEmoji(records.filter(record => record.group === group)),
}));

const skinTones = Object.fromEntries(
  records
    .filter(record => record.skins?.length === 5)
    .map(record => [joinEmoji([record]), joinEmoji(record.skins)]),
);

await writeFile(
  new URL('../data/emoji.json', import.meta.url),
  `${JSON.stringify({ categories, skinTones })}\n`,
);
