import { cacheClearingSlice, startCacheClearing } from './cacheClearing';
import { recentResultsSlice } from './recentResults';

export const translationFeature = {
  reducers: {
    recentResults: recentResultsSlice.reducer,
    cacheClearing: cacheClearingSlice.reducer,
  },
  persistedSlices: [{ name: 'cacheClearing' }],
  start: ({ store }) => startCacheClearing(store),
};
