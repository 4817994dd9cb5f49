import { useSyncExternalStore } from 'react';

import { Action, Section, Select } from './inputs';

const AVAILABILITIES = ['available', 'unavailable', 'stalled'];
const OUTCOMES = ['purchased', 'failed', 'canceled', 'pending', 'stalled'];
const STATUSES = ['active', 'past_due', 'canceled', 'expired'];

export function BillingControls({ phone: { services } }) {
  const { billing } = services;
  const status = useSyncExternalStore(
    billing.subscription.subscribe,
    billing.subscription.get,
  )?.status;
  const updateSetting = name => value =>
    Object.assign(billing.settings, { [name]: value });

  return (
    <Section title="Store">
      <Select
        label="Store"
        options={AVAILABILITIES}
        onChange={updateSetting('availability')}
      />
      <Select
        label="Checkout"
        options={OUTCOMES}
        onChange={updateSetting('outcome')}
      />
      <Select
        key={status}
        label="Subscription"
        options={status ? STATUSES : ['none', ...STATUSES]}
        defaultValue={status}
        onChange={billing.setStatus}
      />
      <Action
        label="Approve the pending purchase"
        onClick={billing.approvePendingPurchase}
      />
    </Section>
  );
}
