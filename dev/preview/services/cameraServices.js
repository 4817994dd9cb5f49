export function createPreviewCameraServices() {
  return {};
}
