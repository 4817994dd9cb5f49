export function createBillingFunctions() {
  return {};
}
