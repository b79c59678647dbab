import type { Device } from '../../src/core/base/device';

/** Always a new tab, since a `tel:` link in this one would count as leaving the page. */
export const openLink: Device['openLink'] = async (url) => {
  window.open(url, '_blank', 'noopener');
  return true;
};
