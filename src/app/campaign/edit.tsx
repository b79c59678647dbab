export { CampaignFormScreen as default } from '../../screens/campaigns/CampaignFormScreen';
