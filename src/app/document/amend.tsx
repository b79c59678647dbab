export { AmendScreen as default } from '../../screens/documents/AmendScreen';
