import { toConnection } from './connection';

test('a failed statement is finalized, and keeps its own error', async () => {
  const statement = {
    executeAsync: jest.fn().mockRejectedValue(new Error('database or disk is full')),
    finalizeAsync: jest.fn().mockRejectedValue(new Error('Error finalizing statement')),
  };
  const connection = toConnection({ prepareAsync: async () => statement });
  await expect(connection.query('insert', [])).rejects.toThrow('disk is full');
  expect(statement.finalizeAsync).toHaveBeenCalled();
});
