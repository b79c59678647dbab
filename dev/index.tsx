import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { Root } from '../src/Root';
import { browserDevice } from './device';
import { behaveLikeAPhone } from './stand-ins/system';

// For the console, and for the tools that visit every screen.
Object.assign(window, { router });

behaveLikeAPhone();
registerRootComponent(() => <Root device={browserDevice} />);
