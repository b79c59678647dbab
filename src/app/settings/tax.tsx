export { TaxScreen as default } from '../../screens/settings/TaxScreen';
