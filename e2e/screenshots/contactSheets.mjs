import sharp from 'sharp';

const IMAGES_PER_SHEET = 4;
const GAP = 32;
const CAPTION_HEIGHT = 56;

async function writeContactSheet(images, outputPath) {
  const { width, height } = await sharp(images[0].filePath).metadata();
  const layers = images.flatMap(({ name, filePath }, index) => {
    const left = GAP + index * (width + GAP);
    return [
      { input: filePath, left, top: GAP },
      {
        input: { text: { text: name, rgba: true, dpi: 170 } },
        left,
        top: GAP + height + GAP / 2,
      },
    ];
  });
  const size = {
    width: GAP + images.length * (width + GAP),
    height: GAP + height + CAPTION_HEIGHT,
  };
  await sharp({ create: { ...size, channels: 3, background: '#B8C4D6' } })
    .composite(layers)
    .toFile(outputPath);
  return outputPath;
}

/** Writes `images` (`{name, filePath}`) side by side, four to a PNG, and returns the PNGs' paths. */
export function writeContactSheets(images, pathPrefix) {
  const sheetCount = Math.ceil(images.length / IMAGES_PER_SHEET);
  return Promise.all(
    Array.from({ length: sheetCount }, (_, index) =>
      writeContactSheet(
        images.slice(index * IMAGES_PER_SHEET, (index + 1) * IMAGES_PER_SHEET),
        `${pathPrefix}.${index + 1}.png`,
      ),
    ),
  );
}
