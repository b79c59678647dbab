import { mkdirSync, writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { line, openBook } from '../../../testing/book';
import { saveDraft } from '../billing/drafts';
import { saveProfile } from '../settings/profile';
import { readDocumentPage } from './document-page';

const pageOf = async (book, id) => (await book.read(readDocumentPage, book.device.files, id)).html;

test('the user’s text stays text, and private notes never print', async () => {
  const markup = '</style><script>"x"</script>';
  const texts = [
    'name',
    'contactLines',
    'taxId',
    'taxIdLabel',
    'licence',
    'invoiceTitle',
    'invoiceTerms',
    'paymentInstructions',
  ];
  const book = await openBook({
    business: {
      ...Object.fromEntries(texts.map((field) => [field, markup])),
      paymentLink: `example.com/${markup}`,
    },
  });
  const customer = await book.customer(markup, {
    company: markup,
    billingAddress: markup,
    notes: 'Slow payer',
  });
  const html = await pageOf(
    book,
    await book.invoice(customer, [line(100, null, 1, markup)], {
      notes: markup,
      orderReference: markup,
    }),
  );
  expect(html).toContain('&#60;script&#62;');
  expect(html).not.toMatch(/<script|"x"|Slow payer/);
});

test('a draft is marked and has no number, and no tax prints when none is charged', async () => {
  const book = await openBook({ business: { taxPpm: null } });
  const html = await pageOf(
    book,
    await book.write(saveDraft, { type: 'invoice', lines: Array(3).fill(line(1025, null, 0.5)) }),
  );
  expect(html).toContain('DRAFT');
  expect(html).toContain('$15.39');
  expect(html).not.toMatch(/INV-|Tax/);
});

test('a document keeps its logo, or shows the current one if it had none; how to pay is always current', async () => {
  const book = await openBook();
  mkdirSync(book.device.folder, { recursive: true });
  const setLogo = (name) => {
    writeFileSync(`${book.device.folder}/${name}.png`, name);
    return book.write(saveProfile, {
      logoPath: `${name}.png`,
      paymentInstructions: `The ${name} bank`,
    });
  };
  const customer = await book.customer();
  const early = await book.invoice(customer, [line(100)]);
  await setLogo('first');
  const later = await book.invoice(customer, [line(100)]);
  await setLogo('second');
  expect(await pageOf(book, early)).toContain(btoa('second'));
  expect(await pageOf(book, later)).toContain(btoa('first'));
  expect(await pageOf(book, later)).toContain('The second bank');
});
