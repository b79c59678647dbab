import { convertLead } from '../../core/billing/lead-conversion';
import { moveLead, type Lead } from '../../core/contacts/leads';
import type { Store } from '../../core/db/store';
import { LEAD_STAGES, type LeadStage } from '../../core/db/tables/contacts';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../ui/Dialog';
import { useToast } from '../../ui/Toast';
import { useOfferUndo } from '../shared/useOfferUndo';
import { useLeadCustomerChoice } from './useLeadCustomerChoice';

type Movable = Pick<Lead, 'id' | 'name' | 'stage'>;

/** Moving a lead along the pipeline, and converting it. */
export function useLeadSteps() {
  const dialog = useDialog();
  const toast = useToast();
  const offerUndo = useOfferUndo();
  const chooseCustomer = useLeadCustomerChoice();
  const { run } = useAction();

  async function makeCustomer(store: Store, { id, name }: Movable) {
    const choice = await chooseCustomer(store, id);
    if (!choice) return;
    await store.write(convertLead, id, choice.existingCustomerId);
    toast({ message: `${name} is now a customer` });
  }

  const move = (lead: Movable, stage: LeadStage) =>
    run(async (store) => {
      if (stage === lead.stage) return;
      await store.write(moveLead, lead.id, stage);
      const wantsCustomer =
        stage === 'Won' &&
        (await dialog.confirm({
          title: `Make ${lead.name} a customer?`,
          message: 'You can then book jobs and send invoices, and the lead stays at Won.',
          action: 'Convert to customer',
          cancel: 'Not yet',
        }));
      if (wantsCustomer) return makeCustomer(store, lead);
      offerUndo(`Moved to ${stage}`, () => store.write(moveLead, lead.id, lead.stage));
    });

  const askStage = (lead: Movable) =>
    dialog.menu(
      'Move to',
      LEAD_STAGES.map(
        (stage) => stage !== lead.stage && { label: stage, onPress: () => move(lead, stage) },
      ),
    );

  return { move, askStage, convert: (lead: Movable) => run((store) => makeCustomer(store, lead)) };
}
