import { accountFeature } from './account/feature';
import { billingFeature } from './billing/feature';
import { draftFeature } from './draft/feature';
import { extensionsFeature } from './extensions/feature';
import { networkSlice, startNetworkMonitor } from './network';
import { onboardingFeature } from './onboarding/feature';
import { photoFeature } from './photo/feature';
import { preferencesSlice } from './preferences';
import { recordReducers, startRecords } from './records';
import { sessionSlice } from './session';
import { shareFeature } from './share/feature';
import { startSession } from './startSession';
import { syncFeature } from './sync/feature';
import { toastSlice } from './toast';
import { translationFeature } from './translation/feature';
import { voiceFeature } from './voice/feature';

/**
 * The parts of the store, in start order. Each may have `reducers` (by state key),
 * `persistedSlices` (see persistence.js) and `start({store, services})`, which runs once the
 * persisted slices are restored and returns a function that stops it.
 */
export const FEATURES = [
  { reducers: { toast: toastSlice.reducer } },
  { reducers: { network: networkSlice.reducer }, start: startNetworkMonitor },
  {
    reducers: { preferences: preferencesSlice.reducer },
    persistedSlices: [{ name: 'preferences' }],
  },
  {
    reducers: { session: sessionSlice.reducer },
    persistedSlices: [{ name: 'session' }],
    start: startSession,
  },
  { reducers: recordReducers, start: startRecords },
  translationFeature,
  draftFeature,
  syncFeature,
  accountFeature,
  billingFeature,
  extensionsFeature,
  onboardingFeature,
  photoFeature,
  shareFeature,
  voiceFeature,
];
