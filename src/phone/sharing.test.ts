import { shareAsync } from 'expo-sharing';
import { share } from './sharing';

jest.mock('expo-file-system', () => require('../../phone-tests/support/file-system'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test.each([
  ['application/zip', 'public.zip-archive'],
  ['image/jpeg', undefined],
])(
  'shares %s by its file URI, with a type for iOS only where one agrees',
  async (mimeType, UTI) => {
    await share('scratch/My file', mimeType);
    expect(shareAsync).toHaveBeenLastCalledWith('file:///my%20app/cache/scratch/My%20file', {
      mimeType,
      UTI,
    });
  },
);
