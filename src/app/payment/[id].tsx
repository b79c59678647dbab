export { PaymentScreen as default } from '../../screens/payments/PaymentScreen';
