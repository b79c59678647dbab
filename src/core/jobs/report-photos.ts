import type { StoredFile } from '../attachments/stored-files';
import type { Device } from '../base/device';
import { refuse } from '../base/refusal';
import type { ImageLimits } from '../base/services/pickers';
import { storeImage } from '../base/stored-images';
import type { Store, Writer } from '../db/store';
import { readUnsignedReport, type ReportPhoto } from './work-reports';

/** A PDF's photos all pass through memory as text, and the file still has to go by email. */
const MAX_PHOTOS = 50;
/** About 250 dots an inch at the half-page width that the PDF gives a photo. */
const SMALL: ImageLimits = { maxEdge: 860, format: 'jpeg', quality: 0.6 };

/** Each photo is kept as soon as its small copy is made, whatever becomes of the next. */
export async function addReportPhotos(
  store: Store,
  device: Device,
  reportId: string,
  photos: Omit<StoredFile, 'sizeBytes'>[],
) {
  for (const { filePath, name, mime } of photos) {
    const uri = await device.files.displayUri(filePath);
    const smallPath = await storeImage(device, { uri, name, mime }, SMALL);
    await store.write(putReportPhoto, {
      id: store.newId(),
      reportId,
      filePath,
      smallPath,
      caption: null,
    });
  }
}

/** Also undoes a removal, since files outlive their rows until the next start. */
export async function putReportPhoto(w: Writer, photo: ReportPhoto): Promise<void> {
  const { photos } = await readUnsignedReport(w, photo.reportId);
  if (photos.length >= MAX_PHOTOS) refuse(`A report holds at most ${MAX_PHOTOS} photos.`);
  await w.db.insertInto('reportPhotos').values(photo).execute();
}

export async function removeReportPhoto(w: Writer, { id, reportId }: ReportPhoto): Promise<void> {
  await readUnsignedReport(w, reportId);
  await w.db.deleteFrom('reportPhotos').where('id', '=', id).execute();
}
