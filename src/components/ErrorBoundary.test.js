import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { renderApp } from '../../dev/testing/renderApp';
import { fillField, pressButton } from '../../dev/testing/screenActions';

test('recovers from a rendering error with the draft intact', async () => {
  const services = createFakeServices();
  const { Skeleton } = services;
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ services });
  services.Skeleton = () => {
    throw new Error('rendering failed');
  };
  await fillField('Text to translate', 'Good evening');
  await screen.findByText('Something went wrong');
  services.Skeleton = Skeleton;

  await pressButton('Restart Tolka');

  expect(screen.getByLabelText('Text to translate')).toHaveDisplayValue(
    'Good evening',
  );
});
