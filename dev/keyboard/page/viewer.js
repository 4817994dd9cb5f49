import { paintModel } from './paintModel.js';

const LANDSCAPE_MIN_WIDTH = 600;
const PHASE_BY_EVENT = {
  pointerdown: 'down',
  pointermove: 'move',
  pointerup: 'up',
  pointercancel: 'cancel',
};

const form = document.querySelector('form');
const keyboard = document.querySelector('#keyboard');
const notes = document.querySelector('#notes');
let pendingMessages = Promise.resolve();

function paintFrame({ model, nodes, field }) {
  const composingStart = field.cursor - field.composingLength;
  const composing = document.createElement('u');
  composing.textContent = field.text.slice(composingStart, field.cursor);
  notes.replaceChildren(
    field.text.slice(0, composingStart),
    composing,
    field.text.slice(field.cursor),
  );
  notes.parentElement.style.width = `${model.width}px`;
  paintModel(keyboard, model, nodes);
}

async function postMessage(message) {
  const response = await fetch('/messages', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(message),
  });
  if (!response.ok) {
    throw new Error(await response.text());
  }
  return response.json();
}

/** Sends messages one at a time, so that the core sees touches in order. */
function sendMessage(message) {
  pendingMessages = pendingMessages
    .then(() => postMessage(message))
    .catch(error => (form.querySelector('output').value = error.message));
}

function openKeyboard() {
  const {
    layout,
    type,
    width,
    clipboardText,
    isDark,
    isOnline,
    hasFullAccess,
  } = form.elements;
  document.documentElement.style.colorScheme = isDark.checked
    ? 'dark'
    : 'light';
  sendMessage({
    open: {
      layout: layout.value,
      field: {
        type: type.value,
        capitalization: type.value === 'text' ? 'sentences' : 'none',
      },
      display: {
        width: Number(width.value),
        isLandscape: width.value > LANDSCAPE_MIN_WIDTH,
        isDark: isDark.checked,
      },
      clipboardText: clipboardText.value,
      hasFullAccess: hasFullAccess.checked,
    },
  });
  sendMessage({ setOnline: isOnline.checked });
}

function forwardPointer(event) {
  if (event.type === 'pointerdown') {
    keyboard.setPointerCapture(event.pointerId);
  } else if (event.type === 'pointermove' && event.buttons === 0) {
    return;
  }
  const { left, top } = keyboard.getBoundingClientRect();
  sendMessage({
    touch: {
      phase: PHASE_BY_EVENT[event.type],
      pointerId: event.pointerId,
      x: event.clientX - left,
      y: event.clientY - top,
    },
  });
}

for (const eventType of Object.keys(PHASE_BY_EVENT)) {
  keyboard.addEventListener(eventType, forwardPointer);
}
form.addEventListener('submit', event => event.preventDefault());
form.addEventListener('change', ({ target }) =>
  target.name === 'isOnline'
    ? sendMessage({ setOnline: target.checked })
    : openKeyboard(),
);

const layoutIds = await (await fetch('/layouts')).json();
form.elements.layout.append(
  ...layoutIds.map(id => new Option(id, id, id === 'en', id === 'en')),
);

// With ?scripted, a script opens the keyboard and answers its requests.
if (new URLSearchParams(location.search).has('scripted')) {
  window.runMessage = async message => paintFrame(await postMessage(message));
} else {
  const frames = new EventSource('/frames');
  frames.onmessage = event => paintFrame(JSON.parse(event.data));
  frames.onopen = openKeyboard;
}
