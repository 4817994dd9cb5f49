import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../dev/testing/screenActions';

const LONG_TEXT = 'Please keep the receipt. '.repeat(199).trim();

// A host element receives a new props object whenever the component that owns it renders.
function getPropsOutsideInputCard() {
  return ['Tolka', 'Detected', '1/20 today', `[es] ${LONG_TEXT}`].map(
    text => screen.getByText(text).props,
  );
}

test('typing in a long draft re-renders only the input card', async () => {
  await renderApp();
  await fillField('Text to translate', LONG_TEXT);
  await pressButton('Translate');
  const propsBefore = getPropsOutsideInputCard();

  await fillField('Text to translate', `${LONG_TEXT}!`);

  expect(
    getPropsOutsideInputCard().map(
      (props, index) => props === propsBefore[index],
    ),
  ).toEqual([true, true, true, true]);
});
