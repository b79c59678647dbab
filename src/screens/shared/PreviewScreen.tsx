import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { Printable } from '../../core/base/services/printer';
import type { Store } from '../../core/db/store';
import { sharePdf } from '../../core/printing/share-pdf';
import { previewWidth } from '../../core/printing/styles';
import { useDevice } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import { Button } from '../../ui/Button';
import { Inline } from '../../ui/layout';
import { Screen } from '../../ui/Screen';

interface PreviewScreenProps {
  page: Printable | undefined;
  /** Runs before sharing. Gives the page to share, or null to share nothing. */
  beforeShare?: (store: Store) => Promise<Printable | null>;
}

/** Any page as it will print, with Share and Print. */
export function PreviewScreen({ page, beforeShare }: PreviewScreenProps) {
  const device = useDevice();
  const { run, pending } = useAction();
  if (!page) return <Screen title="Preview" />;

  const share = () =>
    run(async (store) => {
      const final = beforeShare ? await beforeShare(store) : page;
      if (final) await sharePdf(device, final);
    });
  const footer = (
    <Inline>
      <Button
        fill
        icon={Printer}
        label="Print"
        onPress={() => run(() => device.printer.print(page))}
      />
      <Button fill kind="main" icon={Share} label="Share" busy={pending} onPress={share} />
    </Inline>
  );
  return (
    <Screen title={page.name} scroll={false} footer={footer}>
      <device.PageView html={page.html} width={previewWidth(page.paper)} />
    </Screen>
  );
}
