import fc from 'fast-check';
import { expect, test } from 'vitest';

import { mergePurchaseStates } from './purchaseState.js';

const updatesArbitrary = fc
  .array(fc.tuple(fc.nat(3), fc.boolean(), fc.boolean()), { minLength: 1 })
  .map(events =>
    events.map(([startsAtMs, isRevoked, willRenew], observedAtMs) => ({
      period: { startsAtMs, isRevoked, observedAtMs },
      renewal: { willRenew, observedAtMs },
    })),
  );

const deliveriesArbitrary = updatesArbitrary.chain(updates =>
  fc.tuple(
    fc.constant(updates),
    fc.shuffledSubarray([...updates, ...updates], {
      minLength: 2 * updates.length,
    }),
  ),
);

test('reaches the same state for any order and repetition of updates', () => {
  const mergeAll = updates => updates.reduce(mergePurchaseStates, undefined);

  fc.assert(
    fc.property(deliveriesArbitrary, ([updates, deliveries]) => {
      expect(mergeAll(deliveries)).toEqual(mergeAll(updates));
    }),
    { seed: 1 },
  );
});
