export { LumpSumScreen as default } from '../../screens/payments/LumpSumScreen';
