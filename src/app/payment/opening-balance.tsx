export { OpeningBalanceScreen as default } from '../../screens/payments/OpeningBalanceScreen';
