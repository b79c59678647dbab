import { useRouter } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import { counted } from '../../core/base/format';
import type { DocumentSummary } from '../../core/billing/document-list';
import { listToShare, setToShare } from '../../core/billing/share-queue';
import { shareDocument } from '../../core/printing/share-pdf';
import { useDevice } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import { useRead } from '../../hooks/useRead';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { DocumentRow } from '../documents/DocumentRow';
import { MenuButton } from '../shared/MenuButton';
import { useOfferUndo } from '../shared/useOfferUndo';

/** Invoices that were issued together, shared one after another from a single button. */
export function ToShareScreen() {
  const device = useDevice();
  const router = useRouter();
  const offerUndo = useOfferUndo();
  const { run, pending } = useAction();
  const invoices = useRead(listToShare);
  const next = invoices?.[0];

  // The share sheet does not say whether it was cancelled, so each one can be put back.
  const share = ({ id, number }: DocumentSummary) =>
    run(async (store) => {
      await shareDocument(store, device, id);
      offerUndo(`${number} marked as shared`, () => store.write(setToShare, [id], true));
    });
  const clear = () =>
    run(async (store) => {
      const ids = invoices?.map(({ id }) => id) ?? [];
      await store.write(setToShare, ids, false);
      offerUndo(`${counted(ids.length, 'invoice')} marked as shared`, () =>
        store.write(setToShare, ids, true),
      );
    });

  const footer = next ? (
    <>
      <Text variant="caption" align="center" lines={2}>
        {[next.addressee, next.email ?? next.phone].filter(Boolean).join(' · ')}
      </Text>
      <Button
        kind="main"
        icon={Share}
        label={`Share ${next.number}`}
        busy={pending}
        onPress={() => share(next)}
      />
    </>
  ) : (
    invoices && <Button kind="main" label="Done" onPress={() => router.dismissTo('/')} />
  );
  return (
    <Screen
      title="To share"
      subtitle={next && `${counted(invoices.length, 'invoice')} left`}
      scroll={false}
      actions={
        next && (
          <MenuButton
            title="To share"
            options={[{ label: 'Mark all as shared', icon: CheckCheck, onPress: clear }]}
          />
        )
      }
      footer={footer}
    >
      <List
        pages={{ items: invoices }}
        renderRow={(invoice) => <DocumentRow document={invoice} byCustomer />}
        empty={
          <Empty
            icon={CircleCheck}
            title="Nothing to share"
            hint="Invoices that you issue together wait here until each is shared."
          />
        }
      />
    </Screen>
  );
}
