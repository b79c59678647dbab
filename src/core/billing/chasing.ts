import { sql } from 'kysely';
import { formatFor } from '../base/format';
import { page } from '../db/paging';
import type { Reader, Writer } from '../db/store';
import { paymentLinkFor } from '../settings/payment-link';
import { readProfile } from '../settings/profile';
import { documentSummaries } from './document-list';
import { logDocument, readDocumentHead, updateDocument } from './documents';
import { readAddressee } from './sealing';

export type Chase = Awaited<ReturnType<typeof readChase>>;

/** Overdue invoices or unanswered quotes, oldest first. */
export function listToChase(r: Reader, { type }: { type: 'invoice' | 'quote' }, after?: object) {
  const query = documentSummaries(r).select('chasedOn');
  if (type === 'quote') {
    return page(
      query.where('type', '=', type).where('status', '=', 'Sent'),
      ['issueDate', 'id'],
      'asc',
      after,
    );
  }
  const overdue = query.where('balanceCents', '>', sql.lit(0)).where('dueDate', '<', r.today);
  return page(overdue, ['dueDate', 'id'], 'asc', after);
}

/** A polite reminder for the owner to edit and send from the phone's own apps. */
export async function readChase(r: Reader, id: string) {
  const document = await readDocumentHead(r, id);
  const profile = await readProfile(r);
  const { money, date } = formatFor(r.locale, profile.currency);
  const { name, phone, email } = await readAddressee(r, document);
  const { number, issueDate, dueDate, chasedOn } = document;
  const link = paymentLinkFor(profile, document);

  const isQuote = document.type === 'quote';
  const what = number
    ? `${isQuote ? profile.quoteTitle.toLowerCase() : 'invoice'} ${number}`
    : 'your account';
  const paragraphs = isQuote
    ? [
        `I sent you ${what} for ${money(document.totalCents)} on ${date(issueDate)}. Would you like to go ahead, or is there anything I can change?`,
      ]
    : [
        `A reminder that ${money(document.balanceCents)} is still to pay on ${what}, which was due on ${date(dueDate ?? issueDate)}. If you have just paid, thank you.`,
        profile.paymentInstructions,
        link && `Pay online: ${link}`,
      ];
  const body = [`Hello ${name},`, ...paragraphs, `Thanks,\n${profile.name}`]
    .filter(Boolean)
    .join('\n\n');
  return { id, name, phone, email, chasedOn, subject: `${profile.name}: ${what}`, body };
}

export async function markChased(w: Writer, id: string): Promise<void> {
  await logDocument(w, await readDocumentHead(w, id), 'chased', { type: 'follow_up' });
  await updateDocument(w, id, { chasedOn: w.today });
}
