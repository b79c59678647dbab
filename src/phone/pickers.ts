import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { PickedFile, Pickers } from '../core/base/services/pickers';
import { pickContact } from './contact-picker';

function toPhotos({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    name: fileName ?? 'Photo.jpg',
    mime: mimeType ?? 'image/jpeg',
  }));
}

export const pickers: Pickers = {
  // The system's photo picker needs no permission.
  photos: async ({ multiple }) =>
    toPhotos(
      await launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: multiple }),
    ),

  async camera() {
    if (!(await requestCameraPermissionsAsync()).granted) return 'refused';
    return toPhotos(await launchCameraAsync({ mediaTypes: 'images' }))[0] ?? null;
  },

  async interruptedPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? toPhotos(result) : [];
  },

  async file() {
    // Android's types for CSV vary, and its cache copy of a large file would block the app.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const [asset] = assets ?? [];
    if (!asset) return null;
    const { uri, name, mimeType, size } = asset;
    return { uri, name, size, mime: mimeType || 'application/octet-stream' };
  },

  contact: pickContact,
};
