import type { Device } from '../base/device';
import { newScratchFolder } from '../base/scratch';
import type { Printable } from '../base/services/printer';
import { readDocumentHead } from '../billing/documents';
import { setToShare } from '../billing/share-queue';
import type { Store } from '../db/store';
import { readDocumentPage } from './document-page';

export async function sharePdf(device: Device, printable: Printable): Promise<void> {
  const path = `${newScratchFolder(device)}/${printable.name}.pdf`;
  await device.printer.toPdf(printable, path);
  await device.share(path, 'application/pdf');
}

/** An invoice that was waiting in a batch leaves it, wherever it is shared from. */
export async function shareDocument(store: Store, device: Device, id: string): Promise<void> {
  await sharePdf(device, await store.read(readDocumentPage, device.files, id));
  if ((await store.read(readDocumentHead, id)).toShare) await store.write(setToShare, [id], false);
}
