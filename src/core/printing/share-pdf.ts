import type { Device } from '../base/device';
import { newScratchFolder } from '../base/scratch';
import type { Printable } from '../base/services/printer';

export async function sharePdf(device: Device, printable: Printable): Promise<void> {
  const path = `${newScratchFolder(device)}/${printable.name}.pdf`;
  await device.printer.toPdf(printable, path);
  await device.share(path, 'application/pdf');
}
