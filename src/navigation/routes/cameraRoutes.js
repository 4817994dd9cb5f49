import { PhotoResultScreen } from '../../screens/PhotoResult/PhotoResultScreen';

export const cameraRoutes = [
  {
    name: 'PhotoResult',
    component: PhotoResultScreen,
    // The screen reads its params once, so each photo needs its own instance.
    getId: ({ params }) => params.translationId ?? params.imageSource.uri,
    // The swipe back would compete with panning the photo.
    options: { animation: 'fade', gestureEnabled: false },
  },
];
