export { WelcomeScreen as default } from '../screens/settings/WelcomeScreen';
