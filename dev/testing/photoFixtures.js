/** Returns a one-line block of the `ocr` response at `boundingBox`. */
export function createBlock(text, boundingBox, fields) {
  return {
    text,
    lines: [text],
    boundingBox,
    rotationDegrees: 0,
    isVertical: false,
    alignment: 'left',
    lineThickness: boundingBox.height,
    textColor: '#2b1d12',
    backgroundColor: '#f6ecd6',
    ...fields,
  };
}

export const OCR_RESPONSE = {
  width: 1000,
  height: 1400,
  blocks: [
    createBlock('醤油ラーメン', { x: 100, y: 300, width: 320, height: 60 }),
    createBlock('850', { x: 780, y: 300, width: 120, height: 60 }),
    createBlock('枝豆', { x: 100, y: 420, width: 120, height: 60 }),
  ],
};
