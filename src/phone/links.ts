import { Linking } from 'react-native';
import type { Device } from '../core/base/device';

export const openLink: Device['openLink'] = (url) =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  );
