/** The share extension handles every share in its own sheet, so none reaches the app this way. */
export function createPlatformShareInbox() {
  return { subscribe: () => () => {} };
}
