import { ImageManipulator } from 'expo-image-manipulator';

import { resizePhoto } from './resizePhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

test.each([
  [4032, 3024, { width: 1600, height: 1200 }],
  [3024, 4032, { width: 1200, height: 1600 }],
  [640, 480, { width: 640, height: 480 }],
])('a photo of %i by %i pixels is resized to %j', async (width, height, expectedSize) => {
  const image = { width, height, release: jest.fn(), saveAsync: async () => ({ uri: 'resized' }) };
  const resize = jest.fn().mockReturnThis();
  const context = { resize, release: jest.fn(), renderAsync: async () => image };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);

  await resizePhoto('original');

  expect(resize).toHaveBeenCalledWith(expectedSize);
});
