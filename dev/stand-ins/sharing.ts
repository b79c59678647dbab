import type { Device } from '../../src/core/base/device';
import { download } from './files';

/** In a browser, sharing a file downloads it. */
export const share: Device['share'] = (path, mime) => download(path, { mime });
