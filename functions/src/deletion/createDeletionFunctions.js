import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';

import { defineCallable, REGION } from '../callable/defineCallable.js';
import { deleteAccount } from './deleteAccount.js';
import { finishDeletions } from './finishDeletions.js';
import { purgeExpiredDocuments } from './purgeExpiredDocuments.js';

export function createDeletionFunctions(dependencies) {
  return {
    deleteAccount: defineCallable({
      options: {
        memory: '256MiB',
        concurrency: 10,
        maxInstances: 10,
        timeoutSeconds: 300,
      },
      schema: z.object({}),
      handler: (_request, caller) => deleteAccount(dependencies, caller),
    }),
    purgeExpiredData: onSchedule(
      {
        region: REGION,
        schedule: 'every 60 minutes',
        memory: '512MiB',
        concurrency: 1,
        maxInstances: 1,
        timeoutSeconds: 1800,
      },
      async () => {
        await finishDeletions(dependencies);
        await purgeExpiredDocuments(dependencies);
      },
    ),
  };
}
