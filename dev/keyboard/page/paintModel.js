// Paints the core's render model as HTML. Like the phone shells, it has no keyboard logic.

function formatColor(argb) {
  return `#${(argb >>> 0).toString(16).slice(2)}`;
}

function createElement({ x, y, width, height }, style = {}, children = []) {
  const element = document.createElement('div');
  Object.assign(element.style, style, {
    left: `${x}px`,
    top: `${y}px`,
    width: `${width}px`,
    height: `${height}px`,
  });
  element.append(...children);
  return element;
}

function createBox({ frame, color, radius, borderColor, isElevated }) {
  return createElement(frame, {
    background: formatColor(color),
    borderRadius: `${radius}px`,
    border: borderColor && `1px solid ${formatColor(borderColor)}`,
    boxShadow: isElevated ? '0 2px 8px #00000047' : 'none',
  });
}

function createLabel({ text, frame, style }) {
  const span = Object.assign(document.createElement('span'), {
    textContent: text,
    dir: 'auto',
  });
  span.classList.toggle('single-line', style.maxLineCount === 1);
  span.style.webkitLineClamp = style.maxLineCount;
  const labelStyle = {
    color: formatColor(style.color),
    fontSize: `${style.size}px`,
    fontWeight: style.isBold ? 600 : 400,
    textAlign: style.isCentered ? 'center' : 'start',
  };
  return Object.assign(createElement(frame, labelStyle, [span]), {
    className: 'label',
  });
}

function createIcon({ strokes, frame, color, isFilled }) {
  const pathData = strokes
    .map(([x, y, ...curves]) => `M${x} ${y}C${curves.join(' ')}`)
    .join('');
  const element = createElement(frame, { color: formatColor(color) });
  element.innerHTML = `<svg viewBox="0 0 24 24" fill="${isFilled ? 'currentColor' : 'none'}" stroke="currentColor" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"><path d="${pathData}"/></svg>`;
  return element;
}

function createShape(shape) {
  if (shape.strokes) {
    return createIcon(shape);
  }
  return shape.style ? createLabel(shape) : createBox(shape);
}

function createLayer({ clip, shapes }) {
  const content = createElement(
    { ...clip, x: -clip.x, y: -clip.y },
    {},
    shapes.map(createShape),
  );
  return Object.assign(createElement(clip, {}, [content]), {
    className: 'layer',
    ariaHidden: 'true',
  });
}

function createNode({ frame, label, role }) {
  const element = createElement(frame);
  element.role = role === 'TEXT' ? 'status' : 'button';
  element.ariaLabel = label;
  return element;
}

export function paintModel(container, model, nodes) {
  Object.assign(container.style, {
    width: `${model.width}px`,
    height: `${model.height}px`,
    background: formatColor(model.backgroundColor),
  });
  container.replaceChildren(
    ...model.layers.map(createLayer),
    ...nodes.map(createNode),
  );
}
