export function VoiceScreen() {
  return null;
}
