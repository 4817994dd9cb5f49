export function ShareRouter() {
  return null;
}
