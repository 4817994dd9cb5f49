export const onboardingFeature = {};
