import type { Images, Pickers } from '../src/core/base/services/pickers';
import type { Reminders } from '../src/core/base/services/reminders';

/** Services that need a person or a phone. A test replaces the calls that it is about. */

export const idlePickers = (): Pickers => ({
  photos: async () => [],
  camera: async () => null,
  interruptedPhotos: async () => [],
  file: async () => null,
  contact: async () => null,
});

export const idleImages = (): Images => ({ shrink: async (uri) => uri });

export const idleReminders = (): Reminders => ({
  permission: async () => 'granted',
  requestPermission: async () => 'granted',
  replaceAll: async () => undefined,
  onOpened: () => () => undefined,
});
