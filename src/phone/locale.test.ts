import { getCalendars, getLocales } from 'expo-localization';
import { readLocale } from './locale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(),
  getCalendars: jest.fn(),
}));

test('the phone’s own settings decide, even where its language would not', () => {
  getLocales.mockReturnValue([
    { languageTag: 'en-CA', regionCode: 'CA', currencyCode: 'CAD', decimalSeparator: ',' },
  ]);
  getCalendars.mockReturnValue([{ firstWeekday: 1 }]);
  expect(readLocale()).toEqual({
    tag: 'en-CA',
    region: 'CA',
    currency: 'CAD',
    decimalMark: ',',
    weekStartsOn: 'sunday',
  });
});

test('a phone with no region still gives a usable locale', () => {
  getLocales.mockReturnValue([
    { languageTag: 'en', regionCode: null, currencyCode: null, decimalSeparator: null },
  ]);
  getCalendars.mockReturnValue([{ firstWeekday: null }]);
  expect(readLocale()).toEqual({
    tag: 'en',
    region: null,
    currency: null,
    decimalMark: '.',
    weekStartsOn: 'monday',
  });
});
