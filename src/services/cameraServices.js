export function createCameraServices() {
  return {};
}
