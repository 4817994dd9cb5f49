import { formatMonthlyPrice, getYearlySavingPercent } from './pricing';

test.each([
  [39.99, 4.99, 33],
  [29.94, 4.99, 50],
  [5800, 700, 30],
  [70, 4.99, 0],
])(
  'a yearly price of %d against a monthly %d saves %d percent',
  (yearlyPrice, monthlyPrice, expectedPercent) => {
    const plansById = {
      yearly: { price: yearlyPrice },
      monthly: { price: monthlyPrice },
    };

    expect(getYearlySavingPercent(plansById)).toBe(expectedPercent);
  },
);

test('formats no monthly price when the store gives no currency code', () => {
  expect(formatMonthlyPrice({ price: 39.99, currencyCode: null })).toBeNull();
});

test('claims no saving without a monthly plan', () => {
  expect(getYearlySavingPercent({ yearly: { price: 39.99 } })).toBe(0);
});
