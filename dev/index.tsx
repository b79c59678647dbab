import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '../src/Root';
import { browserDevice } from './device';

registerRootComponent(() => <Root device={browserDevice} />);
