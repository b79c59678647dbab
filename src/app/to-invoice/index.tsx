export { ToInvoiceScreen as default } from '../../screens/invoicing/ToInvoiceScreen';
