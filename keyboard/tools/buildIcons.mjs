// Writes keyboard/data/icons.json. An icon is a list of strokes in a 24 by 24 box; a stroke is its
// start point followed by three points for each cubic curve, so painters need no SVG parser.
import { readFile, writeFile } from 'node:fs/promises';
import { runInNewContext } from 'node:vm';
import svgpath from 'svgpath';

const LUCIDE_NAMES = {
  backspace: 'delete',
  backTranslate: 'arrow-right-left',
  capsLock: 'arrow-big-up-dash',
  check: 'check',
  chevronDown: 'chevron-down',
  chevronRight: 'chevron-right',
  chevronUp: 'chevron-up',
  clipboard: 'clipboard',
  clock: 'clock',
  copy: 'copy',
  cursorLeft: 'arrow-left',
  cursorRight: 'arrow-right',
  emoji: 'face-slightly-smiling',
  enter: 'corner-down-left',
  globe: 'globe',
  info: 'info',
  insert: 'arrow-up-left',
  keyboard: 'keyboard',
  lock: 'lock',
  offline: 'wifi-off',
  replies: 'message-square-reply',
  retry: 'rotate-cw',
  search: 'search',
  send: 'send-horizontal',
  shift: 'arrow-big-up',
  translate: 'languages',
  undo: 'undo-2',
  writeTools: 'wand-sparkles',
  people: 'hand',
  nature: 'paw-print',
  food: 'coffee',
  travel: 'car',
  activities: 'volleyball',
  objects: 'lightbulb',
  signs: 'heart',
  flags: 'flag',
};

function traceRectangle({ x, y, width, height, rx = 0 }) {
  const [innerWidth, innerHeight] = [width - 2 * rx, height - 2 * rx];
  const arc = `a${rx} ${rx} 0 0 1`;
  return `M${Number(x) + Number(rx)} ${y}h${innerWidth}${arc} ${rx} ${rx}v${innerHeight}${arc} ${-rx} ${rx}h${-innerWidth}${arc} ${-rx} ${-rx}v${-innerHeight}${arc} ${rx} ${-rx}`;
}

const PATH_DATA_BY_ELEMENT = {
  path: ({ d }) => d,
  line: ({ x1, y1, x2, y2 }) => `M${x1} ${y1}L${x2} ${y2}`,
  polyline: ({ points }) => `M${points}`,
  circle: ({ cx, cy, r }) =>
    `M${cx - r} ${cy}a${r} ${r} 0 0 1 ${2 * r} 0a${r} ${r} 0 0 1 ${-2 * r} 0`,
  rect: traceRectangle,
};

function createLine([x, y], end) {
  return [x, y, ...end, ...end];
}

// Each function returns the cubic curve for a segment, from its values, its start and the stroke's start.
const CURVE_BY_COMMAND = {
  C: values => values,
  Q: ([controlX, controlY, ...end], start) => [
    ...[start, end].flatMap(([x, y]) => [
      (x + 2 * controlX) / 3,
      (y + 2 * controlY) / 3,
    ]),
    ...end,
  ],
  L: (values, start) => createLine(start, values),
  H: ([x], start) => createLine(start, [x, start[1]]),
  V: ([y], start) => createLine(start, [start[0], y]),
  Z: (_values, start, strokeStart) => createLine(start, strokeStart),
};

function convertToStrokes(pathData) {
  const strokes = [];
  svgpath(pathData)
    .abs()
    .unarc()
    .unshort()
    .iterate(([command, ...values], _index, x, y) => {
      const stroke = strokes.at(-1);
      if (command === 'M') {
        strokes.push(values);
      } else {
        stroke.push(
          ...CURVE_BY_COMMAND[command](values, [x, y], stroke.slice(0, 2)),
        );
      }
    });
  return strokes.map(stroke => stroke.map(value => Number(value.toFixed(2))));
}

async function loadStrokes(lucideName) {
  const moduleUrl = new URL(
    `../../node_modules/lucide-react-native/dist/esm/icons/${lucideName}.mjs`,
    import.meta.url,
  );
  // The module imports React Native, so its element list is read from the source text.
  const source = await readFile(moduleUrl, 'utf8');
  const elements = runInNewContext(
    source.match(/node: (\[.*?\])(,\n {2}\w+:|\n\};)/s)[1],
  );
  return elements.flatMap(([element, attributes]) =>
    convertToStrokes(PATH_DATA_BY_ELEMENT[element](attributes)),
  );
}

const icons = {};
for (const [name, lucideName] of Object.entries(LUCIDE_NAMES)) {
  icons[name] = await loadStrokes(lucideName);
}
await writeFile(
  new URL('../data/icons.json', import.meta.url),
  `${JSON.stringify(icons)}\n`,
);
