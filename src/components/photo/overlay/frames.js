// A frame is `{x, y, width, height, rotationDegrees}` in image pixels, rotated about its centre.
// An extent is `{left, top, right, bottom}`, measured from a frame's centre along its own axes.

function rotatePoint([x, y], degrees) {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return [x * cos - y * sin, x * sin + y * cos];
}

export function getBlockFrame({ boundingBox, rotationDegrees }) {
  return { ...boundingBox, rotationDegrees };
}

/** Returns the image point at `offset` from the centre of `frame`, along the frame's axes. */
export function toImagePoint(frame, offset) {
  const [x, y] = rotatePoint(offset, frame.rotationDegrees);
  return [frame.x + frame.width / 2 + x, frame.y + frame.height / 2 + y];
}

/** Returns the extent that `otherFrame` covers, as seen from `frame`. */
export function getExtent(frame, otherFrame) {
  const [centerX, centerY] = toImagePoint(frame, [0, 0]);
  const [otherX, otherY] = toImagePoint(otherFrame, [0, 0]);
  const [x, y] = rotatePoint(
    [otherX - centerX, otherY - centerY],
    -frame.rotationDegrees,
  );
  const [cos, sin] = rotatePoint(
    [1, 0],
    otherFrame.rotationDegrees - frame.rotationDegrees,
  ).map(Math.abs);
  const halfWidth = (otherFrame.width * cos + otherFrame.height * sin) / 2;
  const halfHeight = (otherFrame.width * sin + otherFrame.height * cos) / 2;
  return {
    left: x - halfWidth,
    top: y - halfHeight,
    right: x + halfWidth,
    bottom: y + halfHeight,
  };
}

/** Returns the frame that covers `extent` of `frame`. */
export function toFrame(frame, { left, top, right, bottom }) {
  const [centerX, centerY] = toImagePoint(frame, [
    (left + right) / 2,
    (top + bottom) / 2,
  ]);
  const width = right - left;
  const height = bottom - top;
  return {
    x: centerX - width / 2,
    y: centerY - height / 2,
    width,
    height,
    rotationDegrees: frame.rotationDegrees,
  };
}

/** Returns the style that places a view over `frame` on a photo drawn at `scale`. */
export function getFrameStyle({ x, y, width, height, rotationDegrees }, scale) {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
    transform: [{ rotate: `${rotationDegrees}deg` }],
  };
}
