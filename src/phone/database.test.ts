import { backupDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { database } from './database';
import { files } from './files';

jest.mock('expo-file-system', () => require('../../phone-tests/support/file-system'));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), backupDatabaseAsync: jest.fn() }));

const [executeAsync, closeAsync] = [jest.fn(), jest.fn()];
jest.mocked(openDatabaseAsync).mockImplementation(async (name, _options, folder) => ({
  path: `${folder}/${name}`,
  prepareAsync: async () => ({ executeAsync, finalizeAsync: async () => undefined }),
  closeAsync,
}));

test('a copy goes to a plain path through a connection of its own, closed even on failure', async () => {
  executeAsync.mockRejectedValue(new Error('database or disk is full'));
  await expect(database.saveCopy('scratch/copy.db')).rejects.toThrow('disk is full');
  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'book.db',
    { useNewConnection: true },
    '/my app/documents/database',
  );
  expect(executeAsync).toHaveBeenCalledWith(['/my app/cache/scratch/copy.db']);
  expect(closeAsync).toHaveBeenCalledTimes(1);
});

test('a restore writes into the open live database', async () => {
  await database.open();
  await (await database.openCopy('scratch/staged/book.db')).makeLive();
  expect(jest.mocked(backupDatabaseAsync).mock.lastCall[0]).toMatchObject({
    sourceDatabase: { path: '/my app/cache/scratch/staged/book.db' },
    destDatabase: { path: '/my app/documents/database/book.db' },
  });
});

test('a database is set aside together with its log', async () => {
  for (const name of ['book.db', 'book.db-wal']) await files.writeText(`database/${name}`, 'bytes');
  await database.setAside('set-aside/1');
  expect(await files.list('set-aside/1')).toEqual(['book.db', 'book.db-wal']);
  expect(await files.list('database')).toEqual([]);
});
