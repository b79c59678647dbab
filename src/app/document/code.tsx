export { PayCodeScreen as default } from '../../screens/documents/PayCodeScreen';
