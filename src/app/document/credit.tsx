export { CreditScreen as default } from '../../screens/documents/CreditScreen';
