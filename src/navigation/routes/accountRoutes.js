import { AccountScreen } from '../../screens/Account/AccountScreen';
import { SignInScreen } from '../../screens/SignIn/SignInScreen';

export const accountRoutes = [
  { name: 'Account', component: AccountScreen },
  { name: 'SignIn', component: SignInScreen },
];
