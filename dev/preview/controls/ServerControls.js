import {
  FREE_TRANSLATIONS_PER_DAY,
  FREE_WRITE_TOOLS_PER_DAY,
} from '@tolka/common';
import { useSyncExternalStore } from 'react';

import { writePlan, writeUsage } from '../../emulatorAdmin.mjs';
import { Action, Section, Select } from './inputs';

const FAULTS = [
  'none',
  'TIMEOUT',
  'REFUSED',
  'ENGINE_UNAVAILABLE',
  'RATE_LIMITED',
  'STALL',
];
const LANGUAGE_FUNCTIONS = [
  'translate',
  'ocr',
  'writeTool',
  'speak',
  'transcribe',
];

export function ServerControls({ phone: { services, store } }) {
  const { account, capabilities, plan } = useSyncExternalStore(
    store.subscribe,
    () => store.getState().session,
  );

  function setFault(fault) {
    for (const name of LANGUAGE_FUNCTIONS) {
      services.api.faults[name] = fault === 'none' ? undefined : fault;
    }
  }

  function exhaustQuota() {
    writeUsage(account.uid, {
      translationsUsed: FREE_TRANSLATIONS_PER_DAY,
      writeToolsUsed: FREE_WRITE_TOOLS_PER_DAY,
    });
  }

  return (
    <Section title="Server">
      <p>
        Translation engine:{' '}
        <strong>{capabilities.engineName ?? 'connecting…'}</strong>
      </p>
      <Select
        label="Network"
        options={['online', 'offline']}
        onChange={value => services.network.setOnline(value === 'online')}
      />
      <Select label="Failure" options={FAULTS} onChange={setFault} />
      {account && (
        <>
          <Select
            key={plan}
            label="Plan"
            options={['free', 'pro']}
            defaultValue={plan}
            onChange={value => writePlan(account.uid, value)}
          />
          <Action label="Use up today’s quota" onClick={exhaustQuota} />
        </>
      )}
    </Section>
  );
}
