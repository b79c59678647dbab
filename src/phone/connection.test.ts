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

test('a statement is prepared once while it is in use, and finalized when it falls out', async () => {
  const [prepared, finalized] = [[], []];
  const connection = toConnection({
    async prepareAsync(sql) {
      prepared.push(sql);
      return {
        executeAsync: async (values) => ({ changes: 0, getAllAsync: async () => values }),
        finalizeAsync: async () => finalized.push(sql),
      };
    },
  });
  for (let index = 0; index < 150; index += 1) {
    expect((await connection.query('select ?', [index])).rows).toEqual([index]);
    await connection.query(`select ${index}`, []);
  }
  expect(prepared.filter((sql) => sql === 'select ?')).toHaveLength(1);
  expect(finalized).toEqual(['select 0']);
});
