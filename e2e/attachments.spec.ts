import { createCanvas, loadImage } from '@napi-rs/canvas';
import { expect, test, type App } from './support/app';

function photo(name: string, width: number, height: number) {
  const canvas = createCanvas(width, height);
  canvas.getContext('2d').fillRect(0, 0, width / 2, height);
  return { name, mimeType: 'image/jpeg', buffer: canvas.toBuffer('image/jpeg') };
}

const storedFiles = ({ page }: App) =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const app = await root.getDirectoryHandle('app', { create: true });
    return Array.fromAsync((await app.getDirectoryHandle('files', { create: true })).keys());
  });

test('photos and files are attached, viewed, shared and deleted', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['camera']);
  const id = await app.seed((book) => book.customer());
  await app.open(`/customer/${id}`);
  await app.tap('Attachments');
  await app.pick('Take photo', photo('boiler.jpg', 4000, 3000));
  await app.control('View boiler.jpg').waitFor();
  await app.pick('Add photos', photo('meter.jpg', 300, 400));
  await app.control('View meter.jpg').waitFor();
  await app.pick('Add file', {
    name: 'Plan #2.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Stopcock under sink'),
  });
  await app.sees('Plan #2.txt');

  await app.open(`/customer/${id}`);
  await app.tap('Attachments', 'View meter.jpg');
  const sharedSize = async () => {
    const { width, height } = await loadImage((await app.shared('Share')).bytes);
    return [width, height];
  };
  expect(await sharedSize()).toEqual([300, 400]);
  await app.tap('Next photo');
  await app.sees('boiler.jpg', '2 of 2');
  expect(await sharedSize()).toEqual([2000, 1500]);
  await app.tap('Delete');
  await expect(app.control('View boiler.jpg')).toHaveCount(0);
  await app.tap('Undo');
  await app.control('View boiler.jpg').waitFor();

  const shared = await app.shared(/^Plan #2/, 'Share');
  expect([shared.name, shared.bytes.toString()]).toEqual(['Plan -2.txt', 'Stopcock under sink']);
  // A browser opens a file by downloading it.
  expect((await app.shared(/^Plan #2/, 'Open')).bytes).toEqual(shared.bytes);
  await app.tap(/^Plan #2/, 'Delete');
  await expect(page.getByText('Plan #2.txt')).toHaveCount(0);
});

test('a refused camera, a 21 MB file and a corrupt image leave nothing behind', async ({
  app,
  context,
}) => {
  // Granting a list of permissions refuses all the others.
  await context.grantPermissions([]);
  await app.open(`/customer/${await app.seed((book) => book.customer())}`);
  await app.tap('Attachments', 'Take photo');
  await app.sees(/not allowed to use the camera/);
  await app.tap('OK');

  await app.pick('Add file', {
    name: 'survey.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(21_000_000),
  });
  await app.sees(/“survey\.pdf” is larger than 20 MB/);
  await app.tap('OK');

  await app.pick('Add photos', {
    name: 'broken.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not a picture'),
  });
  await app.sees(/“broken\.jpg” could not be read as a picture/);
  await app.tap('OK');

  await app.sees('No photos or files yet.');
  expect(await storedFiles(app)).toEqual([]);
});
