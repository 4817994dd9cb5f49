export function KeyboardControls() {
  return null;
}
