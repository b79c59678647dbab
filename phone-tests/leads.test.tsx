import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pickFiles } from '../src/core/attachments/picking';
import { saveLead } from '../src/core/contacts/leads';
import { openBook } from '../testing/book';
import { launch, sees, tap } from './support/app';

test('a photo survives the app closing behind the camera, and its lead moves on the board', async () => {
  const errors = jest.spyOn(console, 'error');
  const folder = mkdtempSync(join(tmpdir(), 'contractor-crm-'));
  const book = await openBook({ folder, databasePath: join(folder, 'book.db') });
  const { device } = book;
  const leadId = await book.write(saveLead, { name: 'Lee Sample', phone: '555 0111' });
  await new Promise((cameraOpened) => {
    device.pickers.camera = () => new Promise(cameraOpened);
    void pickFiles(book, device, { leadId }, 'camera');
  });
  await book.close();

  await device.files.writeText('taken.jpg', 'photo bytes');
  const photo = { uri: join(folder, 'taken.jpg'), name: 'leak.jpg', mime: 'image/jpeg' };
  device.pickers.interruptedPhotos = async () => [photo];
  await launch(device);
  await tap('Attachments', 'View leak.jpg');
  await sees('1 of 1');

  await tap('Close', 'Back', 'Leads', 'Board', 'Move Lee Sample to', 'Qualified');
  await sees('Moved to Qualified');
  expect(errors).not.toHaveBeenCalled();
});
