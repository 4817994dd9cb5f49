/** Returns `inkMap` widened by `factor`, with linear interpolation. */
export function stretchInk(inkMap, factor) {
  const { height } = inkMap;
  const width = Math.round(inkMap.width * factor);
  const data = new Uint8ClampedArray(width * height);
  for (let x = 0; x < width; x++) {
    const left = Math.floor(x / factor);
    const right = Math.min(left + 1, inkMap.width - 1);
    const fraction = x / factor - left;
    for (let y = 0; y < height; y++) {
      const rowStart = y * inkMap.width;
      data[y * width + x] =
        inkMap.data[rowStart + left] * (1 - fraction) +
        inkMap.data[rowStart + right] * fraction;
    }
  }
  return { data, width, height };
}
