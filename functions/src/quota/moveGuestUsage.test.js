import { expect, test } from 'vitest';

import { readCounts, seedCounts } from '../../testing/accountState.js';
import { createCaller } from '../../testing/callers.js';
import { runConcurrently } from '../../testing/concurrency.js';
import { createTestDependencies } from '../../testing/createTestDependencies.js';
import { moveGuestUsage } from './moveGuestUsage.js';

test('adds the guest’s counts to the account once', async () => {
  const dependencies = createTestDependencies();
  const [guest, user] = [createCaller({ isGuest: true }), createCaller()];
  await seedCounts(dependencies, user.uid, { translationsUsed: 4 });
  await seedCounts(dependencies, guest.uid, {
    translationsUsed: 3,
    writeToolsUsed: 1,
  });
  await runConcurrently(3, () => moveGuestUsage(dependencies, guest.uid, user));
  expect(await readCounts(dependencies, user.uid)).toEqual({
    translationsUsed: 7,
    writeToolsUsed: 1,
  });
});
