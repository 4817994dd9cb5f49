export function selectIsOnboardingComplete() {
  return true;
}
