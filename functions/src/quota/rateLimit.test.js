import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { countOutcomes, runConcurrently } from '../../testing/concurrency.js';
import { createTestDependencies } from '../../testing/createTestDependencies.js';
import { enforceRateLimit } from './rateLimit.js';

function createRule(limit) {
  return { name: 'test', subject: randomUUID(), limit, windowMs: 1000 };
}

test('admits exactly the limit of concurrent requests', async () => {
  const dependencies = createTestDependencies();
  const rule = createRule(5);
  const results = await runConcurrently(8, () =>
    enforceRateLimit(dependencies, rule),
  );
  expect(countOutcomes(results)).toEqual({ fulfilled: 5, RATE_LIMITED: 3 });
});

test('reports the time until the window ends', async () => {
  const dependencies = createTestDependencies();
  const rule = createRule(1);
  await enforceRateLimit(dependencies, rule);
  dependencies.clock.advance(400);
  await expect(enforceRateLimit(dependencies, rule)).rejects.toMatchObject({
    details: { retryAfterMs: 600 },
  });
});

test('admits requests again in the next window', async () => {
  const dependencies = createTestDependencies();
  const rule = createRule(1);
  await enforceRateLimit(dependencies, rule);
  dependencies.clock.advance(1000);
  await expect(enforceRateLimit(dependencies, rule)).resolves.toBeUndefined();
});
