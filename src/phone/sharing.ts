import { shareAsync } from 'expo-sharing';
import type { Device } from '../core/base/device';
import { fileAt } from './files';

// iOS appends an extension to the name unless this agrees with it.
const UTIS: Record<string, string> = {
  'application/pdf': 'com.adobe.pdf',
  'application/zip': 'public.zip-archive',
  'text/csv': 'public.comma-separated-values-text',
};

export const share: Device['share'] = (path, mime) =>
  shareAsync(fileAt(path).uri, { mimeType: mime, UTI: UTIS[mime] });
