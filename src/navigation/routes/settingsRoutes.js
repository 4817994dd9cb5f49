import { DefaultLanguagesScreen } from '../../screens/DefaultLanguages/DefaultLanguagesScreen';

export const settingsRoutes = [
  { name: 'DefaultLanguages', component: DefaultLanguagesScreen },
];
