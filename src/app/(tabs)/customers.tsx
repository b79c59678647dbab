export { CustomersScreen as default } from '../../screens/customers/CustomersScreen';
