import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/screenActions';
import {
  saveConversationSession,
  saveConversationTurn,
} from '../../store/records';

test('a long saved session opens on its last page and can show earlier turns', async () => {
  const { dispatch, navigate } = await renderApp();
  await dispatch(
    saveConversationSession({ id: 'long', langA: 'en', langB: 'es' }),
  );
  const turns = Array.from({ length: 31 }, (_value, index) => ({
    sessionId: 'long',
    speaker: 'A',
    sourceText: `Turn ${index}`,
    resultText: 'Turno',
    createdAt: index,
  }));
  await dispatch(dispatchAction =>
    turns.map(saveConversationTurn).map(dispatchAction),
  );
  await navigate('SavedConversation', { sessionId: 'long' });

  await pressButton('Show earlier turns');

  expect(screen.getByText('Turn 0')).toBeOnTheScreen();
});

test('a deleted session leads back to History', async () => {
  const { navigate, getRouteName } = await renderApp({ route: ['History'] });
  await navigate('SavedConversation', { sessionId: 'deleted' });

  await pressButton('Back to History');

  expect(getRouteName()).toBe('History');
});
