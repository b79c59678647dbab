export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
  /** Bytes, when the picker says. */
  size?: number;
}

export type PickedContact = Partial<
  Record<'name' | 'company' | 'phone' | 'email' | 'address', string | null>
>;

/** A cancelled picker gives an empty list or null. */
export interface Pickers {
  photos: (options: { multiple: boolean }) => Promise<PickedFile[]>;
  camera: () => Promise<PickedFile | null | 'refused'>;
  /** What the camera or photo picker gave back after Android had closed the app behind it. */
  interruptedPhotos: () => Promise<PickedFile[]>;
  file: () => Promise<PickedFile | null>;
  contact: () => Promise<PickedContact | null | 'refused'>;
}

export interface ImageLimits {
  maxEdge: number;
  format: 'jpeg' | 'png';
  /** JPEG quality, 0 to 1. */
  quality?: number;
}

export interface Images {
  /**
   * Re-encodes an image upright and without metadata, never enlarging it. Gives the URI of a
   * temporary copy, and rejects when the image cannot be read.
   */
  shrink: (uri: string, limits: ImageLimits) => Promise<string>;
}
