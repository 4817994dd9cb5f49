export function KeyboardSetupCard() {
  return null;
}
