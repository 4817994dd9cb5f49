export function CameraControls() {
  return null;
}
