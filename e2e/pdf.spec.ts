import { expect, test } from '@playwright/test';
import jsQR from 'jsqr';
import { renderPdf } from '../dev/server/render-pdf';
import { readDocumentPage } from '../src/core/printing/document-page';
import { line, openBook } from '../testing/book';
import { readPdf } from './support/pdf';

async function pdfOf(book, id) {
  const { html } = await book.read(readDocumentPage, book.device.files, id);
  return readPdf(await renderPdf(html));
}

for (const [paper, size] of Object.entries({ A4: [595, 842], Letter: [612, 792] })) {
  test(`one line fills exactly one ${paper} page`, async () => {
    const book = await openBook({ business: { paper } });
    const { pages, text } = await pdfOf(
      book,
      await book.invoice(await book.customer('Дана Ωμέγα'), [line(100)]),
    );
    expect(pages.map(({ width, height }) => [width, height].map(Math.round))).toEqual([size]);
    expect(text.normalize()).toContain('Дана Ωμέγα');
  });
}

test('100 lines, one of 70 rows, print with nothing lost or overlapped and one total', async () => {
  const book = await openBook();
  const rows = Array.from({ length: 70 }, (_, index) => `Row ${index + 1}.`);
  const descriptions = Array.from({ length: 100 }, (_, index) =>
    index === 19 ? rows.join('\n') : `Item ${index + 1}.`,
  );
  const id = await book.invoice(
    await book.customer(),
    descriptions.map((description) => line(100, null, 1, description)),
  );
  const { pages, text } = await pdfOf(book, id);

  expect(text.match(/(Row|Item) \d+\./g)).toEqual(descriptions.join('\n').split('\n'));
  expect(text.match(/\$100\.00/g)).toHaveLength(1);
  for (const page of pages) {
    expect(page.text).toContain('INV-0001');
    const boxes = page.items
      .filter((item) => item.str.trim())
      .map(({ transform, width, height }) => ({ x: transform[4], y: transform[5], width, height }));
    const overlap = (a, b) =>
      a !== b &&
      a.x < b.x + b.width - 1 &&
      b.x < a.x + a.width - 1 &&
      a.y <= b.y &&
      b.y < a.y + a.height - 1;
    expect(boxes.filter((box) => boxes.some((other) => overlap(box, other)))).toEqual([]);
  }
});

test('the code on an unpaid invoice scans to the payment link, and is gone once paid', async () => {
  const book = await openBook({
    business: { paymentLink: 'pay.example.com/me/{amount}?ref={number}' },
  });
  const id = await book.invoice(await book.customer(), [line(13_000)]);
  const scan = async () => {
    const canvas = await (await pdfOf(book, id)).pages[0].render(3);
    const { data, width, height } = canvas
      .getContext('2d')
      .getImageData(0, 0, canvas.width, canvas.height);
    return jsQR(data, width, height)?.data;
  };
  await book.pay(id, 6000);
  expect(await scan()).toBe('https://pay.example.com/me/70.00?ref=INV-0001');
  await book.pay(id, 7000);
  expect(await scan()).toBeUndefined();
});
