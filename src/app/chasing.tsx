export { ChasingScreen as default } from '../screens/chasing/ChasingScreen';
