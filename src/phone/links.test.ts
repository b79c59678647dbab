import { Linking } from 'react-native';
import { openLink } from './links';

test('a link that no app takes gives false, not an error', async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValueOnce().mockRejectedValueOnce(new Error('No app'));
  expect([await openLink('tel:5550100'), await openLink('tel:5550100')]).toEqual([true, false]);
});
