const STORAGE_KEY = 'dev/storeSubscription';

/** Keeps the fake store's subscription across reloads, as a real store account would. */
export function createPreviewBillingServices({ billing }) {
  const storedSubscription = JSON.parse(localStorage.getItem(STORAGE_KEY));
  if (storedSubscription) {
    billing.subscription.set(storedSubscription);
  }
  billing.subscription.subscribe(subscription =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(subscription)),
  );
  return { billing };
}
