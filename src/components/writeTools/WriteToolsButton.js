export function WriteToolsButton() {
  return null;
}
