import { createSlice } from '@reduxjs/toolkit';

export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState: {
    isComplete: false,
    stepIndex: 0,
    isSetupCardDismissed: false,
  },
  reducers: {
    setOnboardingStep(state, { payload }) {
      state.stepIndex = payload;
    },
    completeOnboarding(state) {
      state.isComplete = true;
    },
    dismissSetupCard(state) {
      state.isSetupCardDismissed = true;
    },
  },
  selectors: {
    selectIsOnboardingComplete: state => state.isComplete,
    selectOnboardingStep: state => state.stepIndex,
    selectIsSetupCardDismissed: state => state.isSetupCardDismissed,
  },
});

export const { setOnboardingStep, completeOnboarding, dismissSetupCard } =
  onboardingSlice.actions;

export const {
  selectIsOnboardingComplete,
  selectOnboardingStep,
  selectIsSetupCardDismissed,
} = onboardingSlice.selectors;
