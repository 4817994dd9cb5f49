import { StoreName } from '@tolka/common';
import { z } from 'zod';

import { defineCallable } from '../callable/defineCallable.js';
import { defineNotificationEndpoint } from './defineNotificationEndpoint.js';
import { preparePurchase } from './preparePurchase.js';
import { verifyPurchase, verifyPurchaseSchema } from './verifyPurchase.js';

const OPTIONS = { memory: '256MiB', concurrency: 40, maxInstances: 10 };

export function createBillingFunctions(dependencies) {
  return {
    preparePurchase: defineCallable({
      options: OPTIONS,
      schema: z.object({}),
      handler: (_request, caller) => preparePurchase(dependencies, caller),
    }),
    verifyPurchase: defineCallable({
      options: OPTIONS,
      schema: verifyPurchaseSchema,
      handler: (request, caller) =>
        verifyPurchase(dependencies, request, caller),
    }),
    appStoreNotifications: defineNotificationEndpoint(
      dependencies,
      StoreName.APP_STORE,
      OPTIONS,
    ),
    playNotifications: defineNotificationEndpoint(
      dependencies,
      StoreName.PLAY,
      OPTIONS,
    ),
  };
}
