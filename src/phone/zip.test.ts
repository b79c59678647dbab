import * as library from 'react-native-zip-archive';
import { disk } from '../../phone-tests/support/file-system';
import { zip } from './zip';

jest.mock('expo-file-system', () => require('../../phone-tests/support/file-system'));
jest.mock('react-native-zip-archive');

test('packs decoded paths, measures the archive as it grows, and stops listening after a failure', async () => {
  const [remove, onWritten] = [jest.fn(), jest.fn()];
  jest.mocked(library.subscribe).mockReturnValue({ remove });
  jest.mocked(library.zip).mockImplementation(async () => {
    disk.set('file:///my%20app/cache/scratch/Zo%C3%AB.zip', 'half');
    jest.mocked(library.subscribe).mock.lastCall[0]({ progress: 1 });
    throw new Error('ENOSPC');
  });
  await expect(zip.pack(['files/a.jpeg'], 'scratch/Zoë.zip', onWritten)).rejects.toThrow('ENOSPC');
  expect(library.zip).toHaveBeenCalledWith(
    ['/my app/documents/files/a.jpeg'],
    '/my app/cache/scratch/Zoë.zip',
    0,
  );
  expect(onWritten).toHaveBeenCalledWith(4);
  expect(remove).toHaveBeenCalled();
});

test('lists names as they are, and extracts only those asked for', async () => {
  jest.mocked(library.listContents).mockResolvedValue([{ path: '../out', size: 3 }]);
  expect(await zip.list('scratch/a.zip')).toEqual([{ name: '../out', size: 3 }]);
  await zip.extract('scratch/a.zip', ['book.db'], 'scratch/out');
  expect(library.unzip).toHaveBeenCalledWith(
    '/my app/cache/scratch/a.zip',
    '/my app/cache/scratch/out',
    { entries: ['book.db'] },
  );
});
