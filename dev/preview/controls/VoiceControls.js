export function VoiceControls() {
  return null;
}
