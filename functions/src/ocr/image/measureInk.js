// Ink is measured against the background and contrast nearby, so that a shadow or a change of
// colour along a line leaves it even.

const BACKGROUND_QUANTILE = 0.4;
const STROKE_QUANTILE = 0.96;
// The spacing of the measurements, as a fraction of the crop's height.
const STEP_RATIO = 0.2;
const CONTRAST_RADIUS = 2;
// Keeps noise between words from being amplified into ink.
const MIN_CONTRAST_FRACTION = 0.35;
const MIN_CONTRAST_LEVEL = 8;
const NOISE_FLOOR = 0.15;

/** Returns each pixel's level along the axis from backgroundColor to textColor, from 0 to 255. */
function projectColors(
  { data, width, height },
  { textColor, backgroundColor },
) {
  const axis = textColor.map((value, index) => value - backgroundColor[index]);
  const total = Math.max(
    1,
    Math.abs(axis[0]) + Math.abs(axis[1]) + Math.abs(axis[2]),
  );
  const [red, green, blue] = axis.map(value => value / total);
  const offset = 127.5 * (1 - red - green - blue);
  const levels = new Uint8ClampedArray(width * height);
  for (let index = 0; index < levels.length; index++) {
    levels[index] =
      offset +
      data[index * 3] * red +
      data[index * 3 + 1] * green +
      data[index * 3 + 2] * blue;
  }
  return { data: levels, width, height };
}

/** Returns the level at `quantile` in the columns around `centerX`, without `margin` of the rows. */
function getQuantile({ data, width, height }, centerX, margin, quantile) {
  const radius = Math.ceil(height * STEP_RATIO);
  const counts = new Uint32Array(256);
  let count = 0;
  for (let y = Math.floor(height * margin); y < height * (1 - margin); y++) {
    for (
      let x = Math.max(0, centerX - radius);
      x < Math.min(width, centerX + radius);
      x++
    ) {
      counts[data[y * width + x]] += 1;
      count += 1;
    }
  }
  let remainingCount = count * quantile;
  return counts.findIndex(levelCount => (remainingCount -= levelCount) <= 0);
}

function interpolate(values, position) {
  const index = Math.floor(position);
  return (
    values[index] + (values[index + 1] - values[index]) * (position - index)
  );
}

/** Returns the ink map of the RGB `crop` of a line in `colors`. */
export function measureInk(crop, colors) {
  const levels = projectColors(crop, colors);
  const { width, height } = levels;
  const step = Math.ceil(height * STEP_RATIO);
  const centers = Array.from(
    { length: Math.floor(width / step) + 2 },
    (_, index) => Math.min(width - 1, index * step),
  );
  const backgrounds = centers.map(x =>
    getQuantile(levels, x, 0.15, BACKGROUND_QUANTILE),
  );
  const ownContrasts = centers.map(
    (x, index) =>
      getQuantile(levels, x, 0.3, STROKE_QUANTILE) - backgrounds[index],
  );
  const minContrast = Math.max(
    MIN_CONTRAST_LEVEL,
    Math.max(...ownContrasts) * MIN_CONTRAST_FRACTION,
  );
  const contrasts = centers.map((_, index) =>
    Math.max(
      minContrast,
      ...ownContrasts.slice(
        Math.max(0, index - CONTRAST_RADIUS),
        index + CONTRAST_RADIUS + 1,
      ),
    ),
  );

  const data = new Uint8ClampedArray(width * height);
  for (let x = 0; x < width; x++) {
    const background = interpolate(backgrounds, x / step);
    const contrast = interpolate(contrasts, x / step);
    for (let index = x; index < data.length; index += width) {
      const strength = (levels.data[index] - background) / contrast;
      data[index] = (255 * (strength - NOISE_FLOOR)) / (1 - 2 * NOISE_FLOOR);
    }
  }
  return { data, width, height };
}
