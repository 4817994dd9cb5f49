/** Encodes `fields` as the unsigned receipt that only dev/functions/createDevStores.js accepts. */
export function createDevReceipt(fields) {
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${value}`)
    .join('&');
}
