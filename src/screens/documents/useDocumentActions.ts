import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import Eye from 'lucide-react-native/icons/eye';
import FileMinus from 'lucide-react-native/icons/file-minus';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import Receipt from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import Signature from 'lucide-react-native/icons/signature';
import Undo from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import { correctDocument, duplicateDocument } from '../../core/billing/copies';
import type { DocumentView } from '../../core/billing/document-view';
import { refundDueOn, stepsFor, type DocumentStep } from '../../core/billing/next-steps';
import {
  acceptQuote,
  convertQuote,
  createJobForQuote,
  declineQuote,
  draftQuoteInvoice,
  reopenQuote,
} from '../../core/billing/quotes';
import { checkVoidable, voidDocument } from '../../core/billing/voiding';
import type { Command, Store } from '../../core/db/store';
import { shareDocument } from '../../core/printing/share-pdf';
import { useBusiness, useDevice } from '../../hooks/app';
import { useAction } from '../../hooks/useAction';
import { useDialog, type DialogOption } from '../../ui/Dialog';
import type { Shortcut } from '../../ui/Shortcuts';
import { useOpenReceipt } from '../payments/useOpenReceipt';
import { useAcceptingCustomer } from './useAcceptingCustomer';

/** The first of these that applies is the main action. */
const MAIN: DocumentStep[] = ['accept', 'convert', 'refund', 'pay', 'receipt'];
const SHORTCUTS: DocumentStep[] = ['preview', 'sign', 'stage', 'chase', 'showCode', 'openPayment'];

/** Everything that can be done to an issued document, sorted by where its screen offers it. */
export function useDocumentActions(document: DocumentView) {
  const { id } = document;
  const router = useRouter();
  const device = useDevice();
  const dialog = useDialog();
  const openReceipt = useOpenReceipt();
  const chooseCustomer = useAcceptingCustomer();
  const { today, profile } = useBusiness();
  const { run, pending } = useAction();

  const visit = (path: string) => () => router.push(path);
  const write = (command: Command<[string], void>) => () =>
    run((store) => store.write(command, id));
  /** Runs a command that makes a record, then opens that record. */
  const make = (command: Command<[string], string>, path: string) => () =>
    run(async (store) => router.push(path + (await store.write(command, id))));
  const share = () => run((store) => shareDocument(store, device, id));
  const confirmVoid = () =>
    run(async (store) => {
      await store.read(checkVoidable, document);
      const message =
        'It stays in your records, marked void, and no longer counts. This cannot be undone.';
      const title = `Void ${document.number ?? 'this opening balance'}?`;
      if (await dialog.confirm({ title, message, action: 'Void', destructive: true }))
        await store.write(voidDocument, id);
    });

  const accepting = (accept: (store: Store, existingCustomerId?: string) => unknown) => () =>
    run(async (store) => {
      const choice = await chooseCustomer(store, document);
      if (choice) await accept(store, choice.existingCustomerId);
    });

  const lastPayment = document.payments.at(-1);
  const EDITOR = '/document/edit?id=';
  const actions: Record<DocumentStep, Shortcut & DialogOption> = {
    share: { label: 'Share', icon: Share, onPress: share },
    preview: { label: 'Preview', icon: Eye, onPress: visit(`/document/preview?id=${id}`) },
    accept: {
      label: 'Accept',
      icon: Check,
      onPress: accepting((store, customerId) => store.write(acceptQuote, id, customerId)),
    },
    sign: {
      label: 'Sign',
      icon: Signature,
      onPress: accepting((_, existingCustomerId) =>
        router.push({ pathname: '/document/sign', params: { id, existingCustomerId } }),
      ),
    },
    createJob: {
      label: 'Create job',
      icon: Wrench,
      onPress: make(createJobForQuote, '/job/edit?id='),
    },
    convert: {
      label: 'Convert to invoice',
      icon: FileText,
      onPress: make(convertQuote, '/document/'),
    },
    stage: {
      label: document.stagedCents ? 'Next stage' : 'Deposit',
      icon: ChartPie,
      onPress: visit(`/document/stage?id=${id}`),
    },
    draftInvoice: {
      label: 'Edit before invoicing',
      icon: FilePen,
      onPress: make(draftQuoteInvoice, EDITOR),
    },
    decline: { label: 'Decline', icon: X, onPress: write(declineQuote) },
    reopen: { label: 'Mark as unanswered', icon: Undo, onPress: write(reopenQuote) },
    pay: {
      label: 'Record payment',
      icon: Banknote,
      onPress: visit(`/payment/new?invoiceId=${id}`),
    },
    showCode: { label: 'Pay code', icon: QrCode, onPress: visit(`/document/code?id=${id}`) },
    chase: { label: 'Chase', icon: BellRing, onPress: visit(`/document/chase?id=${id}`) },
    receipt: {
      label: lastPayment?.receiptId ? 'Open receipt' : 'Create receipt',
      icon: Receipt,
      onPress: () => lastPayment && openReceipt(lastPayment.id),
    },
    openPayment: {
      label: 'Payment',
      icon: Banknote,
      onPress: visit(`/payment/${document.paymentId}`),
    },
    credit: { label: 'Credit note', icon: FileMinus, onPress: visit(`/document/credit?id=${id}`) },
    refund: {
      label: 'Record refund',
      icon: Undo,
      onPress: visit(`/document/adjust?id=${refundDueOn(document)}&kind=refund`),
    },
    writeOff: {
      label: 'Write off',
      icon: Eraser,
      onPress: visit(`/document/adjust?id=${id}&kind=writeOff`),
    },
    amend: {
      label: document.dueDate ? 'Edit notes or due date' : 'Edit notes',
      icon: Pencil,
      onPress: visit(`/document/amend?id=${id}`),
    },
    duplicate: { label: 'Duplicate', icon: Copy, onPress: make(duplicateDocument, EDITOR) },
    correct: {
      label: 'Correct',
      detail: 'Edit a copy that replaces this one',
      icon: FilePen,
      onPress: make(correctDocument, EDITOR),
    },
    void: { label: 'Void', icon: Ban, destructive: true, onPress: confirmVoid },
  };

  const steps = stepsFor(document, profile, today);
  const applies = (step: DocumentStep) => steps[step];
  const offer = (wanted: DocumentStep[]) => wanted.filter(applies).map((step) => actions[step]);
  const footer: DocumentStep[] = ['share', ...MAIN.filter(applies).slice(0, 1)];
  // Until an accepted quote is invoiced, booking its work matters too much for a menu.
  const prompts: DocumentStep[] = steps.convert ? ['createJob'] : [];
  const rest = (Object.keys(actions) as DocumentStep[]).filter(
    (step) => ![...footer, ...prompts, ...SHORTCUTS].includes(step),
  );
  const [jobPrompt] = offer(prompts);
  return {
    footer: offer(footer),
    jobPrompt,
    shortcuts: offer(SHORTCUTS),
    menu: offer(rest),
    pending,
  };
}
