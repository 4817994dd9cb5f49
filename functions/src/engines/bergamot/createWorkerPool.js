import { EventEmitter, once } from 'node:events';

/**
 * Keeps at most `maxSize` workers from `startWorker(key)`. Concurrent users of a key share one
 * start, the least recently used idle worker is evicted first, and a worker that fails is discarded.
 */
export function createWorkerPool({ maxSize, startWorker }) {
  // In order of last use.
  const slots = new Map();
  const events = new EventEmitter().setMaxListeners(0);

  function discardSlot(key, slot) {
    if (slots.get(key) === slot) {
      slots.delete(key);
      slot.worker?.stop();
    }
  }

  /** Evicts an idle worker if the pool is full, and returns whether another worker can start. */
  function ensureCapacity() {
    const idleEntry = [...slots].find(([, slot]) => slot.userCount === 0);
    if (slots.size >= maxSize && idleEntry) {
      discardSlot(...idleEntry);
    }
    return slots.size < maxSize;
  }

  async function acquireSlot(key, signal) {
    while (!slots.has(key) && !ensureCapacity()) {
      await once(events, 'release', { signal });
    }
    const slot = slots.get(key) ?? {
      workerPromise: startWorker(key),
      userCount: 0,
    };
    slot.userCount++;
    slots.delete(key);
    slots.set(key, slot);
    return slot;
  }

  return {
    /** Returns the result of `task(worker)`. `signal` ends only the wait for a free slot. */
    async runTask(key, task, signal) {
      const slot = await acquireSlot(key, signal);
      try {
        slot.worker = await slot.workerPromise;
        return await task(slot.worker);
      } catch (error) {
        discardSlot(key, slot);
        throw error;
      } finally {
        slot.userCount--;
        events.emit('release');
      }
    },
    stop() {
      slots.forEach((slot, key) => discardSlot(key, slot));
    },
  };
}
