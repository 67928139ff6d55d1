import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from '@/services/device/photoPicker';
import { photoStorage } from '@/services/device/photoStorage';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: jest.fn(() => ({ move: jest.fn() })),
}));

function mockSourceImage(width: number, height: number) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: async () => ({ uri: 'file:///cache/encoded.jpg' }),
  };
  const context = {
    release: jest.fn(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return context;
}

test.each([
  { width: 4032, height: 3024, expectedWidth: 1600 },
  { width: 800, height: 600, expectedWidth: 800 },
  { width: 1000, height: 8000, expectedWidth: 400 },
])(
  'a photo of $width × $height is stored $expectedWidth px wide',
  async ({ width, height, expectedWidth }) => {
    const context = mockSourceImage(width, height);

    await photoStorage.importPhoto('file:///cache/image.jpg');

    expect(context.resize).toHaveBeenCalledWith({ width: expectedWidth });
  },
);

test('two files named image.jpg are stored under different names', async () => {
  mockSourceImage(800, 600);

  const firstName = await photoStorage.importPhoto('file:///cache/image.jpg');
  const secondName = await photoStorage.importPhoto('file:///cache/image.jpg');

  expect(firstName).not.toBe(secondName);
});

test.each([
  { source: 'camera', expected: { status: 'denied' } },
  { source: 'library', expected: { status: 'picked', uri: 'file:///cache/image.jpg' } },
] as const)(
  'without the camera permission, the $source is $expected.status',
  async ({ source, expected }) => {
    jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
    jest
      .mocked(ImagePicker.launchImageLibraryAsync)
      .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///cache/image.jpg' }] });

    expect(await photoPicker.pickPhoto(source)).toEqual(expected);
  },
);
