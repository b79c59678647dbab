import type { Device } from '../base/device';
import { SCRATCH_FOLDER } from '../base/services/files';
import type { Printable } from '../base/services/printer';

export async function sharePdf(device: Device, printable: Printable): Promise<void> {
  // A folder of its own keeps the plain name, while another app may still be reading the last copy.
  const path = `${SCRATCH_FOLDER}/${device.randomUuid()}/${printable.name}.pdf`;
  await device.printer.toPdf(printable, path);
  await device.share(path, 'application/pdf');
}
