import { conversationSlice } from '../conversation/conversation';
import { selectIsHistoryEnabled } from '../preferences';
import { audioCacheSlice } from '../readAloud/audioCache';
import { playbackSlice } from '../readAloud/playback';
import { startPlayer } from '../readAloud/startPlayer';
import { transcriptSlice } from './transcript';
import { voicePreferencesSlice } from './voicePreferences';

function selectStoredTranscript(state) {
  const { pendingText, draftId, isDraftCounted } = state.transcript;
  return selectIsHistoryEnabled(state)
    ? { pendingText, draftId, isDraftCounted }
    : null;
}

function selectStoredConversation(state) {
  return { sessionId: state.conversation.sessionId };
}

export const voiceFeature = {
  reducers: {
    audioCache: audioCacheSlice.reducer,
    conversation: conversationSlice.reducer,
    playback: playbackSlice.reducer,
    transcript: transcriptSlice.reducer,
    voicePreferences: voicePreferencesSlice.reducer,
  },
  persistedSlices: [
    { name: 'voicePreferences' },
    { name: 'transcript', selectStoredState: selectStoredTranscript },
    { name: 'conversation', selectStoredState: selectStoredConversation },
  ],
  start: startPlayer,
};
