export { PaymentFormScreen as default } from '../../screens/payments/PaymentFormScreen';
