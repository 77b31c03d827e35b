import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { photoLibrary } from './photo-library';

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ exists: false })) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const REENCODE_OPTIONS = { format: 'jpeg', maxEdge: 1600, quality: 0.8 } as const;

function mockDecodedPhoto(
  width: number,
  height: number,
): Record<'resize' | 'saveAsync' | 'release', jest.Mock> {
  const resize = jest.fn().mockReturnThis();
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///reencoded.jpg' });
  const release = jest.fn();
  const context = { resize, release, renderAsync: async () => ({ width, height, saveAsync, release }) };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { resize, saveAsync, release };
}

it('resolves to no URIs when the user cancels the picker', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await photoLibrary.pickPhotos(9)).toEqual([]);
});

it('rejects a file that no longer exists', async () => {
  await expect(photoLibrary.openFile('file:///deleted.jpg')).rejects.toThrow('does not exist');
});

it.each([
  [8000, 6000, 1600],
  [6000, 8000, 1200],
  [800, 600, 800],
])('resizes a %d × %d photo to a width of %d', async (width, height, expectedWidth) => {
  const { resize } = mockDecodedPhoto(width, height);

  await photoLibrary.reencodePhoto('file:///photo.jpg', REENCODE_OPTIONS);

  expect(resize).toHaveBeenCalledWith({ width: expectedWidth });
});

it('releases both bitmaps and their context when saving fails', async () => {
  const { saveAsync, release } = mockDecodedPhoto(800, 600);
  saveAsync.mockRejectedValue(new Error('disk full'));

  await expect(photoLibrary.reencodePhoto('file:///photo.jpg', REENCODE_OPTIONS)).rejects.toThrow();

  expect(release).toHaveBeenCalledTimes(3);
});
