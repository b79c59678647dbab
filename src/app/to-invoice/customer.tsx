export { CustomerToInvoiceScreen as default } from '../../screens/invoicing/CustomerToInvoiceScreen';
