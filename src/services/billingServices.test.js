import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createBillingServices } from './billingServices';

function setUp() {
  NativeModules.TolkaBilling = {
    getProducts: async productIds =>
      productIds.map(productId => ({ productId, displayPrice: '1,00 €' })),
    purchase: jest.fn(),
    finishTransaction: jest.fn(),
    addListener() {},
    removeListeners() {},
  };
  return {
    ...createBillingServices(),
    nativeModule: NativeModules.TolkaBilling,
  };
}

test('names the store’s products by planId', async () => {
  const { billing } = setUp();

  expect(await billing.getPlans()).toEqual([
    { planId: 'yearly', displayPrice: '1,00 €' },
    { planId: 'monthly', displayPrice: '1,00 €' },
  ]);
});

test('buys the product of the plan with the accountToken', () => {
  const { billing, nativeModule } = setUp();

  billing.purchase('monthly', 'token');

  expect(nativeModule.purchase).toHaveBeenCalledWith(
    'app.tolka.pro.monthly',
    'token',
  );
});

test('finishes App Store transactions only', async () => {
  const { billing, nativeModule } = setUp();

  await billing.finish({ store: 'appStore', transactionId: '7' });
  await billing.finish({ store: 'play' });

  expect(nativeModule.finishTransaction.mock.calls).toEqual([['7']]);
});

test('reports purchase changes until unsubscribed', () => {
  const onChange = jest.fn();
  const unsubscribe = setUp().billing.subscribe(onChange);

  DeviceEventEmitter.emit('TolkaPurchasesChanged');
  unsubscribe();
  DeviceEventEmitter.emit('TolkaPurchasesChanged');

  expect(onChange).toHaveBeenCalledTimes(1);
});
