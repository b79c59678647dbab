export { PriceItemScreen as default } from '../../screens/prices/PriceItemScreen';
