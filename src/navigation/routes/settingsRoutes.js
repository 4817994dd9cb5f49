import { DefaultLanguagesScreen } from '../../screens/DefaultLanguages/DefaultLanguagesScreen';
import { PrivacyScreen } from '../../screens/Privacy/PrivacyScreen';

export const settingsRoutes = [
  { name: 'DefaultLanguages', component: DefaultLanguagesScreen },
  { name: 'Privacy', component: PrivacyScreen },
];
