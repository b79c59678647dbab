import type { Pickers } from '../../src/core/base/services/pickers';
import { pickers as phonePickers } from '../../src/phone/pickers';

export const pickers: Pickers = {
  ...phonePickers,

  /** The library never refuses in a browser, so this follows the site's camera setting. */
  async camera() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'denied' ? 'refused' : phonePickers.camera();
  },

  /** A desktop browser has no address book, so the contact is typed. */
  async contact() {
    const typed = prompt('Contact: name, phone, email, address');
    if (!typed) return null;
    const [name, phone, email, ...address] = typed.split(/\s*,\s*/);
    return { name, phone, email, address: address.join('\n') };
  },
};
