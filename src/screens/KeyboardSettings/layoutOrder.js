/** Returns `layoutIds` with `id` removed, or appended if it was absent. */
export function toggleLayoutId(layoutIds, id) {
  return layoutIds.includes(id)
    ? layoutIds.filter(otherId => otherId !== id)
    : [...layoutIds, id];
}

/** Returns `layoutIds` with `id` moved by `offset` positions, but not past either end. */
export function moveLayoutId(layoutIds, id, offset) {
  const index = Math.max(0, layoutIds.indexOf(id) + offset);
  const otherIds = layoutIds.filter(otherId => otherId !== id);
  return [...otherIds.slice(0, index), id, ...otherIds.slice(index)];
}
