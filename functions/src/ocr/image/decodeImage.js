import { ErrorReason, MAX_IMAGE_SIDE_PIXELS } from '@tolka/common';
import sharp from 'sharp';

import { ServiceError } from '../../callable/ServiceError.js';

// The app uploads at most 4 megapixels. This bound only keeps a decompression bomb out.
const MAX_PIXEL_COUNT = 25_000_000;

// Both black and white text on a transparent background stay readable on mid grey.
const TRANSPARENCY_BACKGROUND = '#808080';

// Uploads are untrusted, so libvips may run only these decoders.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map(
    format => `VipsForeignLoad${format}Buffer`,
  ),
});
sharp.cache(false);

function throwUnreadable() {
  throw new ServiceError(
    ErrorReason.IMAGE_UNREADABLE,
    'the image is not a complete JPEG, PNG or WebP file',
  );
}

/**
 * Decodes `fileBytes` to an upright RGB image `{data, width, height}` whose long side is at most
 * MAX_IMAGE_SIDE_PIXELS. Throws IMAGE_UNREADABLE or IMAGE_TOO_LARGE.
 */
export async function decodeImage(fileBytes) {
  if (fileBytes.length === 0) {
    throwUnreadable();
  }
  const decoder = sharp(fileBytes, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: false,
  });
  const { width, height } = await decoder.metadata().catch(throwUnreadable);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ServiceError(
      ErrorReason.IMAGE_TOO_LARGE,
      `the image has ${width}x${height} pixels; the limit is ${MAX_PIXEL_COUNT}`,
    );
  }
  const { data, info } = await decoder
    .resize(MAX_IMAGE_SIDE_PIXELS, MAX_IMAGE_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: TRANSPARENCY_BACKGROUND })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadable);
  return { data, width: info.width, height: info.height };
}
