export function SpeakButton() {
  return null;
}
