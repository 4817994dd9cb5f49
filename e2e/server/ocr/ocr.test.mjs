import { ErrorReason, FREE_TRANSLATIONS_PER_DAY } from '@tolka/common';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { createOcrFunctions } from '../../../functions/src/ocr/createOcrFunctions.js';
import {
  readCounts,
  seedCounts,
} from '../../../functions/testing/accountState.js';
import {
  callAs,
  createCaller,
  getErrorReason,
} from '../../../functions/testing/callers.js';
import { createTestDependencies } from '../../../functions/testing/createTestDependencies.js';
import { readFixture, SIGNS } from './fixtures.mjs';

const dependencies = createTestDependencies({ timeoutMs: 80_000 });
const { ocr } = createOcrFunctions(dependencies);

function recognizeImage(fileBytes, sourceLang = 'en', caller = createCaller()) {
  return callAs(caller, ocr, {
    imageBase64: fileBytes.toString('base64'),
    sourceLang,
  });
}

async function recognizeTexts(fileBytes, sourceLang) {
  const { blocks } = await recognizeImage(fileBytes, sourceLang);
  return blocks.map(({ text }) => text);
}

describe('recognition', () => {
  test.each(SIGNS)(
    'reads the %s sign when sourceLang is %s',
    async (name, sourceLang, _font, text) => {
      expect(await recognizeTexts(readFixture(name), sourceLang)).toEqual([
        text,
      ]);
    },
  );

  test.each(SIGNS)(
    'chooses the script of the %s sign',
    async (name, _sourceLang, _font, text) => {
      expect(await recognizeTexts(readFixture(name), 'auto')).toEqual([text]);
    },
  );

  test('joins wrapped lines into one block, keeping the negation', async () => {
    expect(await recognizeTexts(readFixture('ducks'))).toEqual([
      'Please do not feed the ducks',
    ]);
  });

  test('reads vertical Japanese from the right column to the left', async () => {
    const { blocks } = await recognizeImage(readFixture('vertical'), 'auto');

    expect(blocks).toMatchObject([
      { text: '今日は休みです', isVertical: true },
    ]);
  });

  test('keeps menu rows and their prices apart, in reading order', async () => {
    expect(await recognizeTexts(readFixture('menu'))).toEqual([
      'Tomato soup',
      '6.50',
      'Fish pie',
      '14.00',
      'Apple tart',
      '5.20',
    ]);
  });

  test('reports the angle and colours of tilted light-on-dark text', async () => {
    const { blocks } = await recognizeImage(readFixture('tilted'));

    expect(blocks).toMatchObject([
      {
        text: 'Emergency exit',
        rotationDegrees: expect.closeTo(15, -0.5),
        textColor: '#ffffff',
        backgroundColor: '#14532d',
      },
    ]);
  });

  test('reads the accents of a line that a shadow crosses', async () => {
    expect(await recognizeTexts(readFixture('shadow'), 'vi')).toEqual([
      'Bánh mì thịt nướng',
    ]);
  });

  test.each([90, 180, 270])(
    'reads a page that is rotated by %d°',
    async degrees => {
      const fileBytes = await sharp(readFixture('ducks'))
        .rotate(degrees)
        .toBuffer();

      expect(await recognizeTexts(fileBytes, 'auto')).toEqual([
        'Please do not feed the ducks',
      ]);
    },
  );
});

describe('image files', () => {
  // Each row stores the pixels so that its EXIF orientation turns them upright again.
  test.each([
    [1, 0, false],
    [2, 0, true],
    [3, 180, false],
    [4, 180, true],
    [5, 270, true],
    [6, 270, false],
    [7, 90, true],
    [8, 90, false],
  ])(
    'puts the box on the words of a photo with EXIF orientation %d',
    async (orientation, degrees, isMirrored) => {
      const mirroredBytes = await sharp(readFixture('ducks'))
        .flop(isMirrored)
        .toBuffer();
      const fileBytes = await sharp(mirroredBytes)
        .rotate(degrees)
        .withMetadata({ orientation })
        .jpeg()
        .toBuffer();

      expect(await recognizeImage(fileBytes)).toMatchObject({
        width: 640,
        height: 300,
        blocks: [
          {
            text: 'Please do not feed the ducks',
            rotationDegrees: expect.closeTo(0, -0.5),
            boundingBox: {
              x: expect.closeTo(36, -1.5),
              y: expect.closeTo(34, -1.5),
            },
          },
        ],
      });
    },
  );

  test('reads WebP', async () => {
    const fileBytes = await sharp(readFixture('menu')).webp().toBuffer();

    expect(await recognizeTexts(fileBytes)).toContain('Tomato soup');
  });

  test('reads a greyscale JPEG', async () => {
    const fileBytes = await sharp(readFixture('menu'))
      .toColourspace('b-w')
      .jpeg()
      .toBuffer();

    expect(await recognizeTexts(fileBytes)).toContain('Tomato soup');
  });

  test('reads black text in a transparent PNG', async () => {
    expect(await recognizeTexts(readFixture('transparent'))).toEqual([
      'Tomato soup',
    ]);
  });

  test.each([
    ['an empty file', Buffer.alloc(0)],
    ['a text file', Buffer.from('not an image')],
    ['a truncated PNG', readFixture('menu').subarray(0, 2000)],
    [
      'an SVG',
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
    ],
  ])('refuses %s as unreadable', async (_name, fileBytes) => {
    expect(await getErrorReason(recognizeImage(fileBytes))).toBe(
      ErrorReason.IMAGE_UNREADABLE,
    );
  });

  test('refuses a file above the byte limit', async () => {
    expect(await getErrorReason(recognizeImage(Buffer.alloc(7_000_001)))).toBe(
      ErrorReason.IMAGE_TOO_LARGE,
    );
  });

  test('refuses a small file with huge dimensions', async () => {
    const fileBytes = await sharp({
      create: { width: 6000, height: 5000, channels: 3, background: '#fff' },
    })
      .png()
      .toBuffer();

    expect(await getErrorReason(recognizeImage(fileBytes))).toBe(
      ErrorReason.IMAGE_TOO_LARGE,
    );
  });

  test.each([
    [1, 1],
    [2000, 1],
    [3, 2000],
  ])('finds no text in an image of %d by %d pixels', async (width, height) => {
    const fileBytes = await sharp(readFixture('menu'))
      .resize(width, height, { fit: 'fill' })
      .toBuffer();

    expect(await getErrorReason(recognizeImage(fileBytes))).toBe(
      ErrorReason.NO_TEXT,
    );
  });
});

describe('limits', () => {
  test('answers NO_TEXT for a blank image', async () => {
    expect(await getErrorReason(recognizeImage(readFixture('blank')))).toBe(
      ErrorReason.NO_TEXT,
    );
  });

  test('uses no quota', async () => {
    const caller = createCaller();
    await seedCounts(dependencies, caller.uid, { translationsUsed: 3 });

    await recognizeImage(readFixture('ducks'), 'en', caller);

    expect(await readCounts(dependencies, caller.uid)).toMatchObject({
      translationsUsed: 3,
    });
  });

  test('refuses a caller with no quota left', async () => {
    const caller = createCaller();
    await seedCounts(dependencies, caller.uid, {
      translationsUsed: FREE_TRANSLATIONS_PER_DAY,
    });

    expect(
      await getErrorReason(recognizeImage(readFixture('ducks'), 'en', caller)),
    ).toBe(ErrorReason.QUOTA_EXCEEDED);
  });

  test('refuses a language whose script no model reads', async () => {
    expect(
      await getErrorReason(recognizeImage(readFixture('ducks'), 'ta')),
    ).toBe(ErrorReason.UNSUPPORTED_LANGUAGE);
  });
});
