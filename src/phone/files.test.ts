import { Directory, disk, File } from '../../phone-tests/support/file-system';
import { files } from './files';

jest.mock('expo-file-system', () => require('../../phone-tests/support/file-system'));

beforeEach(async () => {
  jest.restoreAllMocks();
  disk.clear();
  await files.writeText('scratch/backup.zip', 'zip');
});

test('scratch files go in the cache, and the rest with the documents', async () => {
  await files.appendText('scratch/backup.zip', '!');
  await files.copy('scratch/backup.zip', 'files/kept.zip');
  expect(disk.get('file:///my%20app/cache/scratch/backup.zip')).toBe('zip!');
  expect(disk.get('file:///my%20app/documents/files/kept.zip')).toBe('zip!');
  expect(await files.list('files')).toEqual(['kept.zip']);
});

test('a missing file or folder is not an error', async () => {
  await files.remove('scratch');
  await files.remove('scratch');
  expect(await files.size('scratch/backup.zip')).toBeNull();
  expect(await files.open('scratch/backup.zip')).toBe(false);
  expect(await files.list('scratch')).toEqual([]);
});

test('a file opens only when some app can show it', async () => {
  expect(await files.open('scratch/backup.zip')).toBe(true);
  jest.spyOn(File.prototype, 'canPreview').mockResolvedValue(false);
  expect(await files.open('scratch/backup.zip')).toBe(false);
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  '%s saves nothing',
  async (code) => {
    Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error(), { code }));
    expect(await files.copyOut('scratch/backup.zip')).toBe(false);
  },
);

test('a copy in a chosen folder counts only when it matches', async () => {
  disk.set('content://card', null);
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory('content://card'));
  jest
    .spyOn(File.prototype, 'copy')
    .mockImplementationOnce(async () => void disk.set('content://card/1', 'z'));
  await expect(files.copyOut('scratch/backup.zip')).rejects.toThrow('does not match');
  expect(await files.copyOut('scratch/backup.zip')).toBe(true);
});
