import type { InferType } from 'yup';
import { refuse } from '../../base/refusal';
import { campaignSchema, listCampaigns, saveCampaign } from '../../campaigns/campaigns';
import { fold } from '../../search/words';
import { checked, type Importer } from './importer';

export const campaigns: Importer<InferType<typeof campaignSchema>> = {
  roles: ['campaign', 'name', 'channel', 'date', 'endDate'],
  reader: (fields) => (row) => {
    const name = fields.text(row, 'campaign') || fields.text(row, 'name');
    if (!name) refuse('A campaign needs a name.');
    const startDate = fields.date(row, 'date');
    const endDate = fields.date(row, 'endDate');
    if (startDate && endDate && endDate < startDate) refuse('It ends before it starts.');
    return checked(campaignSchema, {
      name,
      channel: fields.value(row, 'channel'),
      startDate,
      endDate,
    });
  },
  keysOf: ({ name }) => ({ name: fold(name) }),
  async findSaved(r, drafts) {
    const names = new Set((await listCampaigns(r)).map(({ name }) => fold(name)));
    return drafts.map(({ name }) =>
      names.has(fold(name)) ? 'You already have this campaign' : undefined,
    );
  },
  describe: ({ name, channel, startDate, endDate }, format) => ({
    title: name,
    detail: [
      channel,
      startDate && `from ${format.date(startDate)}`,
      endDate && `to ${format.date(endDate)}`,
    ],
  }),
  async save(w, drafts) {
    for (const campaign of drafts) await saveCampaign(w, campaign);
  },
};
