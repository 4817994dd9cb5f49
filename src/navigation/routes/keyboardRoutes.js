import { KeyboardLayoutsScreen } from '../../screens/KeyboardSettings/KeyboardLayoutsScreen';
import { KeyboardSettingsScreen } from '../../screens/KeyboardSettings/KeyboardSettingsScreen';
import { KeyboardSetupScreen } from '../../screens/KeyboardSetup/KeyboardSetupScreen';
import { OnboardingScreen } from '../../screens/Onboarding/OnboardingScreen';

export const keyboardRoutes = [
  { name: 'Onboarding', component: OnboardingScreen },
  { name: 'KeyboardSetup', component: KeyboardSetupScreen },
  { name: 'KeyboardSettings', component: KeyboardSettingsScreen },
  { name: 'KeyboardLayouts', component: KeyboardLayoutsScreen },
];
