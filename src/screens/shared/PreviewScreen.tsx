import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { Printable } from '../../core/base/services/printer';
import { sharePdf } from '../../core/printing/share-pdf';
import { previewWidth } from '../../core/printing/styles';
import { useDevice } from '../../hooks/app';
import { useAction, type Action } from '../../hooks/useAction';
import { Button } from '../../ui/Button';
import { Inline } from '../../ui/layout';
import { Screen } from '../../ui/Screen';

interface PreviewScreenProps {
  /** Says what the page is. */
  subtitle: string | undefined;
  page: Printable | undefined;
  /** Takes the place of sharing the page as it stands. */
  onShare?: Action;
}

/** Any page as it will print, with Share and Print. */
export function PreviewScreen({ subtitle, page, onShare }: PreviewScreenProps) {
  const device = useDevice();
  const { run, pending } = useAction();
  if (!page) return <Screen title="Preview" />;

  const share = () => run(onShare ?? (() => sharePdf(device, page)));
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
    <Screen title="Preview" subtitle={subtitle} scroll={false} footer={footer}>
      <device.PageView html={page.html} width={previewWidth(page.paper)} />
    </Screen>
  );
}
