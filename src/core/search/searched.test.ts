import { expect, test } from 'vitest';
import { openBook } from '../../../testing/book';
import { saveCustomer } from '../contacts/customers';
import { searched } from './searched';

test('a search finds the same rows whether its terms are rare or common', async () => {
  const book = await openBook();
  await book.write(async (w) => {
    for (let index = 0; index < 2400; index += 1) {
      await saveCustomer(w, {
        name: `${index % 2 ? 'Zoë' : 'Ben'} ${index < 2100 ? 'Ashford' : 'Holt'} ${index + 1}`,
      });
    }
  });
  const count = (text) =>
    book.read(
      async (r) =>
        (
          await r.db
            .selectFrom(await searched(r, 'customers', text, { customer: 'id' }))
            .select('id')
            .execute()
        ).length,
    );

  const expected = {
    '': 2400,
    ZOE: 1200,
    'ash zo': 1050,
    'holt zo': 150,
    'zoe 900': 1,
    'ben 900': 0,
    "x' or 1=1": 0,
  };
  for (const [text, rows] of Object.entries(expected)) expect(await count(text), text).toBe(rows);
});
