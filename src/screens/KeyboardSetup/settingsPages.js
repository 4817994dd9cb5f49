// The frames of the animated path through each platform's settings, by setup phase. The last
// frame of a phase is its finished state. Titles, labels and crumbs are keys of `onboarding:system`.
// A row's `control` is `chevron`, `switch` or `radio`; `isTarget` marks the row to tap.

const IOS_APP_PAGE = {
  title: 'tolka',
  rows: [
    { label: 'siri', icon: 'system', control: 'chevron' },
    {
      label: 'keyboards',
      icon: 'keyboard',
      control: 'chevron',
      isTarget: true,
    },
  ],
};

function getIosKeyboardsPage(enabledCount) {
  const rows = [
    { label: 'tolka', icon: 'logo' },
    { label: 'allowFullAccess', icon: 'keyboard' },
  ];
  return {
    title: 'keyboards',
    rows: rows.map((row, index) => ({
      ...row,
      control: 'switch',
      isOn: index < enabledCount,
      isTarget: index === enabledCount,
    })),
  };
}

function getAndroidPage(title, control, isTolkaOn) {
  return {
    title,
    rows: [
      {
        label: 'defaultKeyboard',
        icon: 'keyboard',
        control,
        isOn: control === 'switch' || !isTolkaOn,
      },
      {
        label: 'tolka',
        icon: 'logo',
        control,
        isOn: isTolkaOn,
        isTarget: !isTolkaOn,
      },
    ],
  };
}

const IOS_CRUMBS = ['settings', 'tolka', 'keyboards'];
const ANDROID_CRUMBS = ['settings', 'system', 'onScreenKeyboard'];
const ANDROID_WARNING = { title: 'attention', warning: 'warning' };

export const SETTINGS_PATHS = {
  ios: {
    enable: {
      crumbs: IOS_CRUMBS,
      frames: [IOS_APP_PAGE, ...[0, 1, 2].map(getIosKeyboardsPage)],
    },
    fullAccess: { crumbs: IOS_CRUMBS, frames: [1, 2].map(getIosKeyboardsPage) },
    ready: { crumbs: IOS_CRUMBS, frames: [getIosKeyboardsPage(2)] },
  },
  android: {
    enable: {
      crumbs: ANDROID_CRUMBS,
      frames: [
        getAndroidPage('onScreenKeyboard', 'switch', false),
        ANDROID_WARNING,
        getAndroidPage('onScreenKeyboard', 'switch', true),
      ],
    },
    select: {
      crumbs: ['chooseInputMethod', 'tolka'],
      frames: [false, true].map(isTolkaOn =>
        getAndroidPage('chooseInputMethod', 'radio', isTolkaOn),
      ),
    },
    ready: {
      crumbs: ANDROID_CRUMBS,
      frames: [getAndroidPage('onScreenKeyboard', 'switch', true)],
    },
  },
};
