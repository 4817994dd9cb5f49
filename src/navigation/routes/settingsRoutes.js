import { DefaultLanguagesScreen } from '../../screens/DefaultLanguages/DefaultLanguagesScreen';
import { LicencesScreen } from '../../screens/Licences/LicencesScreen';
import { PrivacyScreen } from '../../screens/Privacy/PrivacyScreen';

export const settingsRoutes = [
  { name: 'DefaultLanguages', component: DefaultLanguagesScreen },
  { name: 'Licences', component: LicencesScreen },
  { name: 'Privacy', component: PrivacyScreen },
];
