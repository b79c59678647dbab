export { RootStack as default } from '../screens/start/RootStack';
