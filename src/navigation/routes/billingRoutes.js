import { DeleteAccountScreen } from '../../screens/DeleteAccount/DeleteAccountScreen';
import { PaywallScreen } from '../../screens/Paywall/PaywallScreen';

export const billingRoutes = [
  {
    name: 'Paywall',
    component: PaywallScreen,
    options: { animation: 'slide_from_bottom' },
  },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];
