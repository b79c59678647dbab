export { PriceListScreen as default } from '../../screens/prices/PriceListScreen';
