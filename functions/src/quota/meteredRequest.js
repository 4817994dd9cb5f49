// The quota, cache and timeout rules that `translate`, `writeTool` and `transcribe` share. A cached
// request costs one Firestore read, and any other one read and one commit.
import {
  getCachedResult,
  getCacheReference,
  isRepeatedRequest,
  writeCacheEntry,
} from '../cache/cacheEntries.js';
import { writeIfUnchanged } from '../utils/optimisticUpdate.js';
import { runWithTimeout } from '../utils/runWithTimeout.js';
import {
  continueDraft,
  getDraftReference,
  isCoveredByDraft,
  startDraft,
} from './drafts.js';
import {
  advanceRateLimit,
  enforceRateLimit,
  getRateLimitReference,
} from './rateLimit.js';
import {
  assertQuotaRemains,
  Counter,
  getQuota,
  incrementCounter,
  readUsage,
  updateUsage,
} from './usage.js';

/** Bounds the engine work that no daily limit does: failures, repeats, drafts and Pro requests. */
export const UNCOUNTED_RATE_LIMIT = {
  name: 'uncountedRequests',
  limit: 600,
  windowMs: 10 * 60 * 1000,
};

function readRequestUsage(dependencies, caller, { cacheKey, draft }) {
  const { uid } = caller;
  return readUsage(dependencies, caller, [
    getCacheReference(dependencies.firestore, uid, cacheKey),
    getRateLimitReference(dependencies, UNCOUNTED_RATE_LIMIT.name, uid),
    ...(draft ? [getDraftReference(dependencies, uid, draft.id)] : []),
  ]);
}

function getRequestState({ relatedSnapshots, timeMs }, { draft } = {}) {
  const [cacheSnapshot, rateLimitSnapshot, draftSnapshot] = relatedSnapshots;
  return {
    cacheSnapshot,
    rateLimitSnapshot,
    draftSnapshot,
    isRepeat: isRepeatedRequest(cacheSnapshot, timeMs),
    isInDraft:
      Boolean(draft) &&
      isCoveredByDraft(draftSnapshot, draft.languagePair, timeMs),
  };
}

function getNextRateLimit(usage) {
  const { rateLimitSnapshot } = getRequestState(usage);
  return advanceRateLimit(
    rateLimitSnapshot,
    UNCOUNTED_RATE_LIMIT,
    usage.timeMs,
  );
}

function assertWithinRateLimit(usage) {
  getNextRateLimit(usage);
}

function recordUncountedRequest(batch, usage) {
  const { rateLimitSnapshot } = getRequestState(usage);
  writeIfUnchanged(batch, rateLimitSnapshot, getNextRateLimit(usage));
}

/** Throws RATE_LIMITED before `compute` runs, and counts a failure against that rate limit. */
async function computeResult(dependencies, caller, usage, compute) {
  assertWithinRateLimit(usage);
  try {
    return await runWithTimeout(
      signal => compute({ isPro: usage.isPro, signal }),
      dependencies.timeoutMs,
    );
  } catch (error) {
    await enforceRateLimit(dependencies, {
      ...UNCOUNTED_RATE_LIMIT,
      subject: caller.uid,
    });
    throw error;
  }
}

/** Adds a successful request's writes to `batch`, and returns the resulting usage. */
function recordRequest(batch, usage, request, result) {
  const { counter, draft, canStoreText } = request;
  const { cacheSnapshot, draftSnapshot, isRepeat, isInDraft } = getRequestState(
    usage,
    request,
  );
  const storedResult = canStoreText ? result : null;
  writeCacheEntry(batch, cacheSnapshot, storedResult, usage.timeMs);
  if (usage.isPro || isRepeat || isInDraft) {
    recordUncountedRequest(batch, usage);
  }
  if (isInDraft) {
    continueDraft(batch, draftSnapshot, draft.languagePair);
  }
  if (isRepeat || isInDraft) {
    return usage;
  }
  if (draft) {
    startDraft(batch, draftSnapshot, draft.languagePair, usage.timeMs);
  }
  return incrementCounter(batch, usage, counter);
}

/**
 * Returns the object from `request.compute({isPro, signal})`, or its cached copy, with `quota`
 * added. `request.counter` is incremented only after a success, and not for a repeat of `cacheKey`
 * or within `draft` (`{id, languagePair}`). The result is stored only if `canStoreText`.
 */
export async function runMeteredRequest(dependencies, caller, request) {
  const usage = await readRequestUsage(dependencies, caller, request);
  const { cacheSnapshot, isRepeat, isInDraft } = getRequestState(
    usage,
    request,
  );
  const cachedResult = getCachedResult(cacheSnapshot, usage.timeMs);
  if (cachedResult) {
    return { ...cachedResult, quota: getQuota(usage) };
  }
  if (!isRepeat && !isInDraft) {
    assertQuotaRemains(usage, request.counter);
  }
  const { compute } = request;
  const result = await computeResult(dependencies, caller, usage, compute);
  const newUsage = await updateUsage(
    dependencies,
    caller,
    usage,
    (batch, latestUsage) => recordRequest(batch, latestUsage, request, result),
  );
  return { ...result, quota: getQuota(newUsage) };
}

/** Like runMeteredRequest for a keyboard preview, which needs quota but uses and stores nothing. */
export async function runPreviewRequest(dependencies, caller, request) {
  const { cacheKey, compute } = request;
  const usage = await readRequestUsage(dependencies, caller, { cacheKey });
  assertQuotaRemains(usage, Counter.TRANSLATIONS);
  assertQuotaRemains(usage, Counter.PREVIEWS);
  const result =
    getCachedResult(getRequestState(usage).cacheSnapshot, usage.timeMs) ??
    (await computeResult(dependencies, caller, usage, compute));
  const newUsage = await updateUsage(
    dependencies,
    caller,
    usage,
    (batch, latestUsage) => {
      if (latestUsage.isPro) {
        recordUncountedRequest(batch, latestUsage);
        return latestUsage;
      }
      return incrementCounter(batch, latestUsage, Counter.PREVIEWS);
    },
  );
  return { ...result, quota: getQuota(newUsage) };
}
