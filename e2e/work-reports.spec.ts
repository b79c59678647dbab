import { savePriceItem } from '../src/core/pricing/price-list';
import { line } from '../testing/book';
import { addJob } from '../testing/jobs';
import { samplePhoto } from '../testing/photos';
import { expect, test } from './support/app';
import { readPdf } from './support/pdf';
import { onboard, pickNewCustomer } from './support/steps';
import { sign } from './support/touch';

const photos = (count: number) =>
  Array.from({ length: count }, (_, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer: samplePhoto(index + 1),
  }));

test('a visit is recorded through a restart, and its time and materials are invoiced', async ({
  app,
  page,
}) => {
  await app.seed(async (book) => {
    await addJob(book, {
      title: 'Fix the tap',
      scheduledOn: '2027-03-10',
      lines: [line(6000, null, 1, 'Find the leak')],
    });
    const price = { taxRateId: null, pricesIncludeTax: false };
    await book.write(savePriceItem, { ...price, description: 'Tap cartridge', unitCents: 2450 });
    await book.write(savePriceItem, { ...price, description: 'Labour (hours)', unitCents: 8000 });
  });
  await app.open();
  await app.tap(/^Fix the tap/, 'Work order', 'Use the job’s lines', 'Add task');
  await app.fill({ 'Task 2': 'Test the pressure' });
  await app.tap('Add material');
  await app.fill({ 'Material 1': 'cart', Quantity: '2' });
  await app.tap('Tap cartridge', 'Service report');
  await app.control('Delete service report').waitFor();

  await app.tap('Find the leak');
  await app.fill({ Minutes: '15', 'Technician notes': 'The seat was worn.' });
  await app.tap('Start timer');
  await app.pick('Add photos', ...photos(1));
  await app.fill({ 'Caption 1': 'Before' });
  await app.sees('Saved · Fix the tap');

  await page.clock.setSystemTime(new Date(await page.evaluate('Date.now() + 75 * 60_000')));
  await page.reload();
  await expect(app.control('Find the leak')).toBeChecked();
  await expect(app.control('Test the pressure')).not.toBeChecked();
  const entered = {
    'Material 1': 'Tap cartridge',
    Quantity: '2',
    Minutes: '15',
    'Technician notes': 'The seat was worn.',
    'Caption 1': 'Before',
  };
  for (const [label, value] of Object.entries(entered))
    await expect(app.field(label)).toHaveValue(value);
  await app.sees(/^\+ 1:1\d:\d\d$/);
  await app.tap('Stop timer');
  await expect(app.field('Hours')).toHaveValue('1');
  await expect(app.field('Minutes')).toHaveValue(/^3\d$/);
  await app.fill({ Minutes: '30' });

  await app.tap('Back', /^Fix the tap In progress/, 'Complete');
  await app.control('Status: Completed').waitFor();
  await app.tap('Invoice', 'Add time and materials');
  await app.sees(/^1\.5 × \$80\.00/, /^2 × \$24\.50/);
  await app.seesFact('Total', '$229.00');
});

test('a signed report’s PDF holds the logo, both photos and the signature', async ({
  app,
  page,
}) => {
  await onboard(app, {}, { logo: true });
  await app.tap('New', 'Job');
  await pickNewCustomer(app, 'Dana Sample');
  await app.fill({ Title: 'Trim the hedge' });
  await app.tap('Save');
  await app.pick('Add photos', ...photos(3));
  await app.control('View 2.jpg').waitFor();
  await app.tap('Service report', 'From the job', 'View Photo 3', 'Delete');
  await app.fill({ 'Caption 1': 'Before <b>', 'Caption 2': 'After' });

  await app.tap('Get signature', 'Save signature');
  await app.sees('Sign in the box first.');
  await sign(app);
  await app.tap('Save signature');
  await app.seesFact('Signed by', 'Dana Sample');

  await app.tap('Preview');
  const strokes = page.frameLocator('iframe').getByLabel('Signature').locator('path');
  await expect(strokes).toHaveAttribute('d', /^M[\d ]+(L[\d ]+){20,}M[\d ]+(L[\d ]+)+$/);
  await app.control('Print').waitFor();
  const { name, bytes } = await app.shared('Share');
  const pdf = await readPdf(bytes);
  expect(name).toBe('Service report 2027-03-10 Dana Sample.pdf');
  expect(pdf.images).toBe(3);
  expect(pdf.text).toMatch(/Trim the hedge[^]*Signed off by\sDana Sample[^]*Before <b>[^]*After/);
  const sheet = (await pdf.pages[0].render()).data();
  const SIGNATURE_INK = Buffer.from('14213dff'.repeat(4), 'hex');
  expect(sheet.includes(SIGNATURE_INK)).toBe(true);

  await app.tap('Back', 'Edit', 'Clear the signature');
  await app.control('Get signature').waitFor();
  await expect(app.field('Caption 2')).toHaveValue('After');
  await app.tap('Delete service report', 'Delete service report');
  await app.control('Status: Enquiry').waitFor();
  await expect(app.text('Reports')).toBeHidden();
});

test('a report with 30 photos makes a PDF under 10 MB', async ({ app }) => {
  const id = await app.seed((book) => addJob(book));
  await app.open(`/job/${id}`);
  await app.tap('Service report');
  await app.control('Get signature').waitFor();
  await app.pick('Add photos', ...photos(30));
  await app.field('Caption 30').waitFor({ timeout: 120_000 });
  const { bytes } = await app.shared('Preview', 'Share');

  expect(bytes.length).toBeLessThan(10_000_000);
  expect((await readPdf(bytes)).images).toBe(30);
});
