import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';

import { OCR_RESPONSE } from '../../../dev/testing/photoFixtures';
import { renderApp } from '../../../dev/testing/renderApp';

async function openCamera(options) {
  const app = await renderApp({
    handlers: { ocr: () => OCR_RESPONSE },
    ...options,
  });
  await userEvent.press(screen.getByRole('tab', { name: 'Camera' }));
  return app;
}

async function press(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

function findPreview() {
  return screen.findByTestId('camera-preview', { includeHiddenElements: true });
}

test('explains the camera before asking for it', async () => {
  await openCamera({ permissions: { camera: 'requestable' } });
  await screen.findByText('Translate what you see');

  await press('Continue');

  expect(
    await screen.findByRole('button', { name: 'Take photo' }),
  ).toBeOnTheScreen();
});

test('opens Settings when access is denied, and shows the camera on return', async () => {
  const { services } = await openCamera({ permissions: { camera: 'denied' } });

  await press('Open settings');
  await act(async () => services.appState.setActive(false));
  services.permissions.statuses.camera = 'granted';
  await act(async () => services.appState.setActive(true));

  expect(services.permissions.openedSettingsCount).toBe(1);
  expect(
    await screen.findByRole('button', { name: 'Take photo' }),
  ).toBeOnTheScreen();
});

test('imports from the gallery on a phone without a camera', async () => {
  await openCamera({ hasCamera: false });
  await screen.findByText('No camera available');

  await press('Import from gallery');

  expect(await screen.findByText('[en] 枝豆')).toBeOnTheScreen();
});

test('stays on the camera when the picker is cancelled', async () => {
  const { services, getRouteName } = await openCamera();
  services.imagePicker.nextImageSource = null;

  await press('Import from gallery');

  expect(getRouteName()).toBe('Camera');
});

test('stops the camera on another tab', async () => {
  await openCamera();
  expect(await findPreview()).toHaveProp('isActive', true);

  await press('Translate', 'tab');

  expect(await findPreview()).toHaveProp('isActive', false);
});

test('stops the camera and the torch in the background', async () => {
  const { services } = await openCamera();
  await press('Torch', 'switch');
  expect(await findPreview()).toHaveProp('isTorchOn', true);

  await act(async () => services.appState.setActive(false));

  expect((await findPreview()).props).toMatchObject({
    isActive: false,
    isTorchOn: false,
  });
});

test('offers Retry when the camera fails', async () => {
  await openCamera();

  fireEvent(await findPreview(), 'error', new Error('the camera is in use'));
  await screen.findByText('The camera stopped');
  await press('Retry');

  expect(await findPreview()).toHaveProp('isActive', true);
});

test('reads a photo in the chosen source language', async () => {
  const { services } = await openCamera({
    storedSlices: {
      preferences: { nativeLang: 'en' },
      cameraLanguages: { sourceLang: 'ja', targetLang: 'vi' },
    },
  });

  await press('Take photo');

  await screen.findByText('[vi] 枝豆');
  expect(services.api.getRequests('ocr')).toMatchObject([{ sourceLang: 'ja' }]);
});
