import { syncSlice } from './slice';
import { startSync } from './startSync';

export const syncFeature = {
  reducers: { sync: syncSlice.reducer },
  start: startSync,
};
