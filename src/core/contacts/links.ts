import { dialable } from './phone';

/** Links that other apps open. Every piece of the user's text is encoded or reduced to digits. */

export const callLink = (phone: string) => `tel:${dialable(phone)}`;

/** `?&` is the one form that both Android and iOS read the body from. */
export const textLink = (phone: string, body?: string) =>
  `sms:${dialable(phone)}${body ? `?&body=${encodeURIComponent(body)}` : ''}`;

export function emailLink(email: string, message?: { subject: string; body: string }): string {
  const address = `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
  if (!message) return address;
  const body = message.body.replace(/\r?\n/g, '\r\n');
  return `${address}?subject=${encodeURIComponent(message.subject)}&body=${encodeURIComponent(body)}`;
}

export function directionsLink(address: string, platform: string): string {
  const place = encodeURIComponent(address.replace(/\s*\n\s*/g, ', '));
  if (platform === 'ios') return `maps://?daddr=${place}`;
  if (platform === 'android') return `geo:0,0?q=${place}`;
  return `https://www.openstreetmap.org/search?query=${place}`;
}
