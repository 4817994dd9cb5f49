import { Action, Section } from './inputs';

export function KeyboardControls({ phone: { services } }) {
  const { fakeKeyboard, appState } = services;

  function changeSettings(changes) {
    fakeKeyboard.changeSettings(changes);
    fakeKeyboard.appear();
    appState.setActive(true);
  }

  return (
    <Section title="System keyboard settings">
      <Action
        label="Turn Tolka on"
        onClick={() => changeSettings({ isEnabled: true })}
      />
      <Action
        label="Choose it and allow Full access"
        onClick={() =>
          changeSettings({
            isEnabled: true,
            isSelected: true,
            hasFullAccess: true,
          })
        }
      />
      <Action
        label="Turn Tolka off"
        onClick={() =>
          changeSettings({
            isEnabled: false,
            isSelected: false,
            hasFullAccess: false,
          })
        }
      />
      <p>To type on the keyboard itself, run npm run dev:keyboard.</p>
    </Section>
  );
}
