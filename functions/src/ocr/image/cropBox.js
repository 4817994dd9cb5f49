const MAX_SAMPLES_PER_AXIS = 3;

function addBilinearSample(sums, { data, width, height }, x, y) {
  const clampedX = Math.min(Math.max(x - 0.5, 0), width - 1);
  const clampedY = Math.min(Math.max(y - 0.5, 0), height - 1);
  const left = Math.floor(clampedX);
  const top = Math.floor(clampedY);
  const fractionX = clampedX - left;
  const fractionY = clampedY - top;
  const stepX = fractionX > 0 ? 3 : 0;
  const stepY = fractionY > 0 ? width * 3 : 0;
  for (let channel = 0; channel < 3; channel++) {
    const upper = (top * width + left) * 3 + channel;
    const lower = upper + stepY;
    const upperValue =
      data[upper] + (data[upper + stepX] - data[upper]) * fractionX;
    const lowerValue =
      data[lower] + (data[lower + stepX] - data[lower]) * fractionX;
    sums[channel] += upperValue + (lowerValue - upperValue) * fractionY;
  }
}

/** Returns the deskewed content of `box` as an RGB image, resized by `scale`. */
export function cropBox(image, box, scale) {
  const width = Math.max(1, Math.round(box.width * scale));
  const height = Math.max(1, Math.round(box.height * scale));
  const data = new Uint8ClampedArray(width * height * 3);
  const cos = Math.cos(box.angle) / scale;
  const sin = Math.sin(box.angle) / scale;
  // Supersampling keeps thin strokes when the crop is reduced.
  const sampleCount = Math.min(
    Math.max(1, Math.round(1 / scale)),
    MAX_SAMPLES_PER_AXIS,
  );
  const sums = new Float64Array(3);

  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
    const left = (pixelIndex % width) - width / 2;
    const top = Math.floor(pixelIndex / width) - height / 2;
    sums[0] = sums[1] = sums[2] = 0;
    for (let row = 0.5; row < sampleCount; row++) {
      for (let column = 0.5; column < sampleCount; column++) {
        const x = left + column / sampleCount;
        const y = top + row / sampleCount;
        addBilinearSample(
          sums,
          image,
          box.centerX + x * cos - y * sin,
          box.centerY + x * sin + y * cos,
        );
      }
    }
    for (let channel = 0; channel < 3; channel++) {
      data[pixelIndex * 3 + channel] = sums[channel] / sampleCount ** 2;
    }
  }
  return { data, width, height };
}
