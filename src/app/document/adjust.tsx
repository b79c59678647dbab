export { AdjustmentScreen as default } from '../../screens/payments/AdjustmentScreen';
