export { CustomerScreen as default } from '../../screens/customers/CustomerScreen';
