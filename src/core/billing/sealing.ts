import { readCustomer } from '../contacts/customers';
import { readLead } from '../contacts/leads';
import { toJson } from '../db/columns';
import type { Reader, Writer } from '../db/store';
import type { DocumentStatus, DocumentType, Letterhead } from '../db/tables/billing';
import { addToIndex } from '../search/word-index';
import { numberWords } from '../search/words';
import { takeNumber } from '../settings/numbering';
import { readProfile, type Profile } from '../settings/profile';
import {
  logDocument,
  putDraft,
  readDocumentHead,
  updateDocument,
  type DocumentChanges,
  type DocumentHead,
  type UnissuedDocument,
} from './documents';
import { TYPE_LABELS } from './wording';

type Addressed = Partial<Pick<DocumentHead, 'customerId' | 'leadId'>>;
type Sealable = Pick<
  DocumentHead,
  'id' | 'type' | 'kind' | 'customerId' | 'leadId' | 'jobId' | 'totalCents'
>;

export function titleOf(type: DocumentType, profile: Profile): string {
  return { ...TYPE_LABELS, quote: profile.quoteTitle, invoice: profile.invoiceTitle }[type];
}

export async function readAddressee(
  r: Reader,
  { customerId, leadId }: Addressed,
): Promise<Letterhead['to']> {
  const customer = customerId ? await readCustomer(r, customerId) : null;
  const lead = !customer && leadId ? await readLead(r, leadId) : null;
  const contact = customer ?? lead;
  return {
    name: contact?.name ?? '',
    company: contact?.company ?? null,
    address: customer?.billingAddress ?? lead?.address ?? null,
    phone: contact?.phone ?? null,
    email: contact?.email ?? null,
    taxId: customer?.taxId ?? null,
  };
}

/** Both parties as they stand now. */
export async function readLetterhead(
  r: Reader,
  profile: Profile,
  title: string,
  addressed: Addressed,
): Promise<Letterhead> {
  const { name, contactLines, taxId, licence, accentColor } = profile;
  return {
    title,
    accentColor,
    taxIdLabel: profile.taxIdLabel ?? 'Tax ID',
    from: { name, contactLines, taxId, licence },
    to: await readAddressee(r, addressed),
  };
}

function firstStatus({ type, totalCents }: Sealable): DocumentStatus {
  if (type === 'invoice') return totalCents > 0 ? 'Unpaid' : 'Paid';
  return type === 'quote' ? 'Sent' : 'Issued';
}

/** Takes a document out of Draft: numbers it, freezes both parties and the logo, and logs it. */
export async function seal(
  w: Writer,
  document: Sealable,
  profile: Profile,
  lastChanges: DocumentChanges = {},
): Promise<void> {
  const { id, type, kind, totalCents } = document;
  const number = kind === 'opening' ? null : await takeNumber(w, type);
  await updateDocument(w, id, {
    ...lastChanges,
    number,
    status: firstStatus(document),
    balanceCents: type === 'invoice' ? totalCents : 0,
    letterhead: toJson(await readLetterhead(w, profile, titleOf(type, profile), document)),
    logoPath: profile.logoPath,
  });
  if (number) await addToIndex(w, 'document', [{ id, words: numberWords(number) }]);
  await logDocument(w, { ...document, number }, number ? 'issued' : 'added', {
    amountCents: totalCents,
  });
}

/** For documents that are worked out rather than written: stages, credit notes and receipts. */
export async function issueAtOnce(
  w: Writer,
  document: Omit<UnissuedDocument, 'id'>,
): Promise<string> {
  const id = w.newId();
  await putDraft(w, { ...document, id });
  await seal(w, await readDocumentHead(w, id), await readProfile(w));
  return id;
}
