export { MoveScreen as default } from '../../screens/schedule/MoveScreen';
