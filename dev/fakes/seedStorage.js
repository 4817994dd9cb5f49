/**
 * Stores `slices` (`{sliceName: fields}`) as an earlier launch would have, unless `storage`
 * holds them already. Onboarding is complete unless `slices.onboarding` says otherwise.
 */
export async function seedStorage(storage, slices) {
  for (const [name, value] of Object.entries({
    onboarding: { isComplete: true },
    ...slices,
  })) {
    const key = `state/${name}`;
    if ((await storage.getItem(key)) === null) {
      await storage.setItem(key, JSON.stringify({ version: 1, value }));
    }
  }
}
