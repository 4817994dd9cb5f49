import { KeyboardSetupScreen } from '../../screens/KeyboardSetup/KeyboardSetupScreen';
import { OnboardingScreen } from '../../screens/Onboarding/OnboardingScreen';

export const keyboardRoutes = [
  { name: 'Onboarding', component: OnboardingScreen },
  { name: 'KeyboardSetup', component: KeyboardSetupScreen },
];
