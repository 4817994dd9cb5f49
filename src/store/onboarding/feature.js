import { onboardingSlice } from './onboarding';

export const onboardingFeature = {
  reducers: { onboarding: onboardingSlice.reducer },
  persistedSlices: [{ name: 'onboarding' }],
};
