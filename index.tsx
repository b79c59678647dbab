import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { phoneDevice } from './src/phone/device';
import { Root } from './src/Root';

registerRootComponent(() => <Root device={phoneDevice} />);
