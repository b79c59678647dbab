export { ChaseScreen as default } from '../../screens/chasing/ChaseScreen';
