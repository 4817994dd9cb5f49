export function KeyboardLayoutsRow() {
  return null;
}

export function KeyboardSetupRow() {
  return null;
}
