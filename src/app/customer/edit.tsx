export { CustomerFormScreen as default } from '../../screens/customers/CustomerFormScreen';
