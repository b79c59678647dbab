import { expect, test } from 'vitest';
import { callLink, directionsLink, emailLink, textLink } from './links';

test('a number is dialled without its extension or the zero in brackets', () => {
  expect(callLink('+44 (0)20 7946 0018 ext. 4')).toBe('tel:+442079460018');
});

test('the user’s text cannot add parts to a link', () => {
  expect(textLink('555 0100', 'A & B?')).toBe('sms:5550100?&body=A%20%26%20B%3F');
  expect(emailLink('a?bcc=b@example.com')).toBe('mailto:a%3Fbcc%3Db@example.com');
  expect(directionsLink('Unit #2\nElm & Oak', 'android')).toBe(
    'geo:0,0?q=Unit%20%232%2C%20Elm%20%26%20Oak',
  );
});
