import ImageResizer from '@bam.tech/react-native-image-resizer';
import { FileSystem } from 'react-native-file-access';

import { photoFiles } from './photoFiles';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({
  Dirs: { DocumentDir: '/documents' },
  FileSystem: {
    exists: async () => true,
    mv: jest.fn(),
    unlink: jest.fn(async () => {}),
  },
}));

function setUp(size = 500_000) {
  jest.clearAllMocks();
  ImageResizer.createResizedImage.mockResolvedValue({
    path: '/cache/resized',
    size,
    width: 1500,
    height: 2000,
  });
}

test('stores a copy of at most 2,000 pixels without its metadata', async () => {
  setUp();

  const { fileName } = await photoFiles.importImage({ uri: 'file:///a.HEIC' });

  expect(ImageResizer.createResizedImage.mock.calls).toEqual([
    [
      'file:///a.HEIC',
      2000,
      2000,
      'JPEG',
      85,
      0,
      null,
      false,
      { mode: 'contain', onlyScaleDown: true },
    ],
  ]);
  expect(FileSystem.mv).toHaveBeenCalledWith(
    '/cache/resized',
    `/documents/photos/${fileName}`,
  );
});

test.each([
  ['keeps transparency in a small PNG', 500_000, /\.png$/],
  ['converts a large PNG to JPEG', 5_000_000, /\.jpeg$/],
])('%s', async (_name, size, expectedName) => {
  setUp(size);

  const { fileName } = await photoFiles.importImage({ uri: 'file:///a.png' });

  expect(fileName).toMatch(expectedName);
});

test.each([
  [true, [['/cache/my photo.jpg']]],
  [false, []],
])(
  'deletes the original only if it is temporary (%s)',
  async (isTemporary, expectedCalls) => {
    setUp();

    await photoFiles.importImage({
      uri: 'file:///cache/my%20photo.jpg',
      isTemporary,
    });

    expect(FileSystem.unlink.mock.calls).toEqual(expectedCalls);
  },
);
