import { expect, test, vi } from 'vitest';
import { openBook } from '../../../testing/book';
import { listAttachments } from './attachments';
import { pickFiles, recoverPhotos } from './picking';
import { openFile, shareFile, storeFile } from './stored-files';

const MEGABYTE = 1024 * 1024;

async function setUp() {
  const book = await openBook();
  const { device } = book;
  const owner = { customerId: await book.customer() };
  async function picked(name: string, mime: string, bytes = 10) {
    const path = `outside/${device.randomUuid()}`;
    await device.files.writeText(path, 'x'.repeat(bytes));
    return { uri: await device.files.displayUri(path), name, mime };
  }
  const pick = (source) => pickFiles(book, device, owner, source);
  return { book, device, owner, picked, pick, stored: () => device.files.list('files') };
}

test('a refused camera, a 21 MB file and a corrupt image are explained and leave nothing', async () => {
  const { book, device, picked, pick, stored } = await setUp();
  device.pickers.camera = async () => 'refused';
  device.pickers.file = () => picked('survey.pdf', 'application/pdf', 21 * MEGABYTE);
  device.pickers.photos = async () => [await picked('broken.jpg', 'image/jpeg')];
  device.images.shrink = () => Promise.reject(new Error('decode'));

  const messages = {
    camera: 'not allowed to use the camera',
    file: 'larger than 20 MB',
    photos: 'could not be read',
  };
  for (const [source, message] of Object.entries(messages)) {
    expect(await pick(source)).toEqual({ files: [], problems: [expect.stringContaining(message)] });
  }
  expect(await stored()).toEqual([]);
  expect(await book.read((r) => r.db.selectFrom('cameraTarget').selectAll().execute())).toEqual([]);
  await device.files.remove('outside');
});

test('the limit applies after shrinking, to photos from the file picker too', async () => {
  const { device, picked } = await setUp();
  const shrink = vi
    .spyOn(device.images, 'shrink')
    .mockResolvedValue((await picked('', '', 500)).uri);
  const large = {
    uri: 'large',
    name: 'IMG_1.HEIC',
    mime: 'application/octet-stream',
    size: 30 * MEGABYTE,
  };

  expect(await storeFile(device, large)).toMatchObject({
    name: 'IMG_1.jpg',
    mime: 'image/jpeg',
    sizeBytes: 500,
  });
  expect(shrink).toHaveBeenCalledWith('large', { maxEdge: 2000, format: 'jpeg' });
});

test('one bad photo does not lose the others', async () => {
  const { device, picked, pick } = await setUp();
  device.pickers.photos = async () => [
    await picked('a.jpg', 'image/jpeg'),
    await picked('b.jpg', 'image/jpeg'),
  ];
  vi.spyOn(device.images, 'shrink').mockRejectedValueOnce(new Error('decode'));
  expect(await pick('photos')).toMatchObject({
    files: [{ name: 'b.jpg' }],
    problems: [expect.stringContaining('a.jpg')],
  });
});

test('a photo taken while Android closed the app is attached at the next start, once', async () => {
  const { book, device, owner, picked, pick } = await setUp();
  const camera = vi.spyOn(device.pickers, 'camera').mockReturnValue(new Promise(() => undefined));
  void pick('camera');
  await vi.waitUntil(() => camera.mock.calls.length);

  device.pickers.interruptedPhotos = async () => [await picked('leak.jpg', 'image/jpeg')];
  expect(await recoverPhotos(book, device)).toMatchObject({ owner });
  expect(await recoverPhotos(book, device)).toBeNull();
  expect(await book.read(listAttachments, owner)).toMatchObject([{ name: 'leak.jpg' }]);
});

test('a file’s name never chooses where it is stored or shared, and a missing one is reported', async () => {
  const { device, picked } = await setUp();
  const share = vi.spyOn(device, 'share');
  const file = await storeFile(device, await picked('../../plan.a/b', 'text/plain'));
  await shareFile(device, file);
  expect(file.filePath).toMatch(/^files\/[\w-]+\.bin$/);
  expect(share.mock.lastCall[0]).toMatch(/^scratch\/[\w-]+\/plan\.a-b$/);

  await device.files.remove(file.filePath);
  await expect(openFile(device, file)).rejects.toThrow('is missing');
});
