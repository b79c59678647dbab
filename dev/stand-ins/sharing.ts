import type { Device } from '../../src/core/base/device';
import { readBlob } from './files';

/** In a browser, sharing a file downloads it. */
export const share: Device['share'] = async (path, mime) => {
  const file = await readBlob(path);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file.slice(0, file.size, mime));
  link.download = file.name;
  link.click();
};
