export function ShareControls() {
  return null;
}
