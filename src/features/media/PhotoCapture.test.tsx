import { fireEvent, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Linking } from 'react-native';

import { createFakePhotoFiles } from '@/testing/fakePhotoFiles';
import { renderScreen } from '@/testing/renderScreen';

import { PhotoCapture } from './PhotoCapture';

jest.mock('expo-camera', () => ({ useCameraPermissions: jest.fn(), CameraView: () => null }));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };

async function renderCapture(permission, props = {}) {
  jest
    .mocked(useCameraPermissions)
    .mockReturnValue([permission, async () => permission, jest.fn()]);
  const photoFiles = createFakePhotoFiles();
  await renderScreen(() => <PhotoCapture photoUri={null} onChange={jest.fn()} {...props} />, {
    role: 'child',
    services: { photoFiles },
  });
  return photoFiles;
}

test('the shutter is disabled until the camera is ready', async () => {
  await renderCapture(GRANTED);

  fireEvent.press(await screen.findByRole('button', { name: 'Take a photo' }));

  expect(await screen.findByRole('button', { name: 'Take the photo' })).toBeDisabled();
});

test('a permanent denial links to the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderCapture(DENIED);

  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(openSettings).toHaveBeenCalled();
});

test('a denial that is not permanent offers to ask again', async () => {
  await renderCapture({ ...DENIED, canAskAgain: true });

  expect(await screen.findByRole('button', { name: 'Allow the camera' })).toBeOnTheScreen();
});

test('removing an optional photo deletes its file', async () => {
  const photoFiles = await renderCapture(GRANTED, { photoUri: 'file:///a.jpg', isOptional: true });

  fireEvent.press(await screen.findByRole('button', { name: 'Remove photo' }));

  expect(photoFiles.deleteTemporaryFile).toHaveBeenCalledWith('file:///a.jpg');
});
