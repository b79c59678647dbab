import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { Root } from '../src/Root';
import { browserDevice } from './device';

// For the console, and for the tools that visit every screen.
Object.assign(window, { router });

registerRootComponent(() => <Root device={browserDevice} />);
