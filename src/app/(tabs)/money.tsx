export { MoneyScreen as default } from '../../screens/documents/MoneyScreen';
