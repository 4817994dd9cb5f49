import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { documents } from './documents';

jest.mock('@react-native-documents/picker', () => ({
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({ Dirs: { CacheDir: '/cache' } }));
jest.mock('react-native-share', () => ({}));

test('reads an empty file that Android cannot copy', async () => {
  pick.mockResolvedValue([
    { uri: 'content://empty', name: 'empty.csv', size: 0 },
  ]);
  keepLocalCopy.mockResolvedValue([
    { status: 'error', copyError: 'No data was copied' },
  ]);

  const file = await documents.pickTextFile();

  expect(await file.readText()).toBe('');
});
