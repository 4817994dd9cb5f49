const ENABLED = { isEnabled: true };
const READY = { isEnabled: true, isSelected: true, hasFullAccess: true };

function defineStep(stepIndex, options, prepare) {
  return {
    options: {
      storedSlices: { onboarding: { isComplete: false, stepIndex } },
      ...options,
    },
    prepare,
  };
}

const openHelp = phone => phone.tapButton('Can’t see Tolka?');

export const scenes = {
  'native-language': defineStep(0),
  'native-language-search': defineStep(0, {}, phone =>
    phone.page.getByRole('searchbox').fill('por'),
  ),
  'frequent-language': defineStep(1),
  'reopened-setup': { prepare: phone => phone.tapButton('Set up keyboard') },
  'ios-enable': defineStep(2, { platform: 'ios' }),
  'ios-full-access': defineStep(2, {
    platform: 'ios',
    keyboardStatus: ENABLED,
  }),
  'ios-ready': defineStep(2, { platform: 'ios', keyboardStatus: READY }),
  'ios-help': defineStep(
    2,
    { platform: 'ios', keyboardStatus: ENABLED },
    openHelp,
  ),
  'android-enable': defineStep(2, { platform: 'android' }),
  'android-select': defineStep(2, {
    platform: 'android',
    keyboardStatus: ENABLED,
  }),
  'android-ready': defineStep(2, {
    platform: 'android',
    keyboardStatus: READY,
  }),
  'android-help': defineStep(
    2,
    { platform: 'android', keyboardStatus: ENABLED },
    openHelp,
  ),
};
