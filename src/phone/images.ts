import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { Images } from '../core/base/services/pickers';

const FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

export const images: Images = {
  async shrink(uri, { maxEdge, format, quality = 0.8 }) {
    // Limits given here apply while decoding and never enlarge; `resize` does neither.
    const context = ImageManipulator.manipulate(uri, { maxWidth: maxEdge, maxHeight: maxEdge });
    try {
      const image = await context.renderAsync();
      const saved = image.saveAsync({ format: FORMATS[format], compress: quality });
      return (await saved.finally(() => image.release())).uri;
    } finally {
      context.release();
    }
  },
};
