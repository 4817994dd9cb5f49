import { ShareScreen } from '../../screens/Share/ShareScreen';

export const shareRoutes = [
  { name: 'Share', component: ShareScreen, options: { animation: 'fade' } },
];
