function fillComponent(startIndex, isPending, width) {
  const pixelIndexes = [startIndex];
  const bounds = { left: width, top: Infinity, right: 0, bottom: 0 };
  isPending[startIndex] = 0;
  for (let position = 0; position < pixelIndexes.length; position++) {
    const index = pixelIndexes[position];
    const x = index % width;
    const y = (index - x) / width;
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x + 1);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y + 1);
    for (const neighborIndex of [
      x > 0 ? index - 1 : index,
      x < width - 1 ? index + 1 : index,
      y > 0 ? index - width : index,
      index + width < isPending.length ? index + width : index,
    ]) {
      if (isPending[neighborIndex]) {
        isPending[neighborIndex] = 0;
        pixelIndexes.push(neighborIndex);
      }
    }
  }
  return { pixelIndexes, ...bounds };
}

/**
 * Returns the 4-connected regions of a one-channel map whose values exceed `threshold`, each as
 * `{pixelIndexes, left, top, right, bottom}`. `right` and `bottom` are exclusive.
 */
export function findComponents({ data, width }, threshold) {
  const isPending = new Uint8Array(data.length);
  for (let index = 0; index < data.length; index++) {
    isPending[index] = data[index] > threshold ? 1 : 0;
  }
  const components = [];
  for (let index = 0; index < data.length; index++) {
    if (isPending[index]) {
      components.push(fillComponent(index, isPending, width));
    }
  }
  return components;
}
