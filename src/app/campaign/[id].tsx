export { CampaignScreen as default } from '../../screens/campaigns/CampaignScreen';
