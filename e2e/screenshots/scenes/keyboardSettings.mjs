const READY_STATUS = { isEnabled: true, isSelected: true, hasFullAccess: true };
const PREFS = { enabledLayouts: ['en', 'ja-flick', 'vi'] };

/** Opens Keyboard settings with `prefs` stored by the keyboard, and then runs `act`. */
function defineScene(prefs, act) {
  return {
    options: { platform: 'android', keyboardStatus: READY_STATUS },
    async prepare(phone) {
      await phone.navigate('KeyboardSettings');
      await phone.page.evaluate(
        changes => window.tolka.services.fakeKeyboard.changePrefs(changes),
        { ...PREFS, ...prefs },
      );
      await phone.findText('Tiếng Việt');
      await act?.(phone);
    },
  };
}

async function scrollToEnd(phone) {
  await phone.page.mouse.move(160, 300);
  for (let count = 0; count < 4; count += 1) {
    await phone.page.mouse.wheel(0, 2000);
    await phone.page.waitForTimeout(200);
  }
}

const openLayouts = phone => phone.tapButton('Add or remove layouts');

export const scenes = {
  'not-set-up': { prepare: phone => phone.navigate('KeyboardSettings') },
  flick: defineScene({ activeLayout: 'ja-flick' }),
  vni: defineScene({ activeLayout: 'vi', vietnameseMethod: 'vni' }),
  switches: defineScene({}, scrollToEnd),
  layouts: defineScene({}, openLayouts),
  'layouts-end': defineScene({}, async phone => {
    await openLayouts(phone);
    await scrollToEnd(phone);
  }),
  'settings-rows': defineScene({}, async phone => {
    await phone.tapButton('Back');
    await phone.tapTab('Settings');
  }),
};
