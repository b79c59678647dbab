export { ToShareScreen as default } from '../screens/invoicing/ToShareScreen';
