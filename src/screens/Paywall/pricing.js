const MONTHS_PER_YEAR = 12;

/** Returns the yearly plan's saving in whole percent, rounded down, or 0 if there is none. */
export function getYearlySavingPercent({ yearly, monthly }) {
  if (!yearly || !monthly) {
    return 0;
  }
  const monthlyTotal = monthly.price * MONTHS_PER_YEAR;
  // The epsilon keeps an exact saving, such as 50%, from rounding down through floating point.
  return Math.max(
    0,
    Math.floor(100 * (1 - yearly.price / monthlyTotal) + 1e-9),
  );
}

/** Formats a twelfth of the plan's price in the phone's locale, or returns null without a `currencyCode`. */
export function formatMonthlyPrice({ price, currencyCode }) {
  if (!currencyCode) {
    return null;
  }
  return new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency: currencyCode,
  }).format(price / MONTHS_PER_YEAR);
}
