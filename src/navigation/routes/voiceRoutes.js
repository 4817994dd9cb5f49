import { FaceToFaceScreen } from '../../screens/FaceToFace/FaceToFaceScreen';
import { ReadAloudSpeedScreen } from '../../screens/ReadAloud/ReadAloudSpeedScreen';
import { ReadAloudVoiceScreen } from '../../screens/ReadAloud/ReadAloudVoiceScreen';
import { SavedConversationScreen } from '../../screens/SavedConversation/SavedConversationScreen';

export const voiceRoutes = [
  {
    name: 'FaceToFace',
    component: FaceToFaceScreen,
    // The swipe back would compete with sliding away from a microphone.
    options: { animation: 'fade', gestureEnabled: false },
  },
  { name: 'SavedConversation', component: SavedConversationScreen },
  { name: 'ReadAloudVoice', component: ReadAloudVoiceScreen },
  { name: 'ReadAloudSpeed', component: ReadAloudSpeedScreen },
];
