import { Section, Select } from './inputs';

const STATUSES = ['granted', 'requestable', 'denied', 'unavailable'];

export function PermissionControls({ phone: { services } }) {
  const { permissions, appState } = services;

  // As on a phone, the app learns of the change when it returns from Settings.
  function setStatus(name, status) {
    appState.setActive(false);
    permissions.statuses[name] = status;
    setTimeout(() => appState.setActive(true), 100);
  }

  return (
    <Section title="Permissions">
      {Object.entries(permissions.statuses).map(([name, status]) => (
        <Select
          key={name}
          label={name}
          options={STATUSES}
          defaultValue={status}
          onChange={value => setStatus(name, value)}
        />
      ))}
    </Section>
  );
}
