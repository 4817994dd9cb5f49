import { Timestamp } from 'firebase-admin/firestore';

/** Each of these needs a collection-group index on `expiresAt` in firestore.indexes.json. */
export const EXPIRING_COLLECTIONS = [
  'cacheEntries',
  'committedPreviews',
  'drafts',
  'installationQuotas',
  'loginCodes',
  'purchases',
  'quotas',
  'rateLimits',
];

export const PAGE_SIZE = 500;

async function purgeCollection(firestore, collectionId, now) {
  const query = firestore
    .collectionGroup(collectionId)
    .where('expiresAt', '<=', now)
    .select()
    .limit(PAGE_SIZE);
  let page;
  do {
    page = await query.get();
    const writer = firestore.bulkWriter();
    // The precondition skips a document that was renewed after the query read it.
    const deletions = Promise.allSettled(
      page.docs.map(({ ref, updateTime }) =>
        writer.delete(ref, { lastUpdateTime: updateTime }),
      ),
    );
    await writer.close();
    await deletions;
  } while (page.size === PAGE_SIZE);
}

/** Deletes every document whose `expiresAt` has passed. */
export async function purgeExpiredDocuments({ firestore, clock }) {
  const now = Timestamp.fromMillis(clock.now());
  await Promise.all(
    EXPIRING_COLLECTIONS.map(collectionId =>
      purgeCollection(firestore, collectionId, now),
    ),
  );
}
