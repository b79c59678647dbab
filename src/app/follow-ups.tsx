export { FollowUpsScreen as default } from '../screens/follow-ups/FollowUpsScreen';
