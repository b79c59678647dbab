import type { Device } from './device';
import { SCRATCH_FOLDER } from './services/files';

/** A folder of its own lets a file keep its plain name while another app still reads the last one. */
export const newScratchFolder = (device: Device) => `${SCRATCH_FOLDER}/${device.randomUuid()}`;
