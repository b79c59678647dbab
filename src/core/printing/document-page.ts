import { formatFor, type Format } from '../base/format';
import type { Files } from '../base/services/files';
import type { Printable } from '../base/services/printer';
import { inlineImage } from '../base/stored-images';
import { readDocument, readDocumentHead, type Document } from '../billing/documents';
import { datesOf, termsToPrint, toDraft } from '../billing/drafts';
import { rowsAboveTotal, rowsBelowTotal, type FigureRow } from '../billing/figures';
import { readLetterhead, titleOf } from '../billing/sealing';
import { documentName, methodLabels, standingOf, type Standing } from '../billing/wording';
import type { Reader } from '../db/store';
import type { Line } from '../db/tables/pricing';
import { lineCents } from '../pricing/lines';
import { rateIdOf } from '../pricing/rate-totals';
import { paymentLinkFor } from '../settings/payment-link';
import { readProfile, type Profile } from '../settings/profile';
import { html } from './html';
import { pair, paragraph, printablePage, signatureBlock, titled } from './page';
import { qrCode } from './qr-code';

const WORDING = {
  quote: { to: 'Prepared for', total: 'Total' },
  invoice: { to: 'Bill to', total: 'Total due' },
  receipt: { to: 'Received from', total: 'Total received' },
  creditNote: { to: 'Credit to', total: 'Total credit' },
};

const STAMPS: Partial<Record<Standing, { text: string; good?: boolean }>> = {
  Draft: { text: 'DRAFT' },
  Void: { text: 'VOID' },
  Paid: { text: 'PAID', good: true },
  Accepted: { text: 'ACCEPTED', good: true },
};

/** A quote, invoice, receipt or credit note, ready to preview or print. */
export async function readDocumentPage(r: Reader, files: Files, id: string): Promise<Printable> {
  const profile = await readProfile(r);
  const format = formatFor(r.locale, profile.currency);
  const document = asIssuedToday(await readDocument(r, id), profile, r.today);
  const { type, dueDate, supplyDate, receiptDetails: paid, signature } = document;
  const numberOf = async (other: string | null) =>
    other && (await readDocumentHead(r, other)).number;

  return printablePage({
    fileName: document.number ?? documentName(document),
    paper: profile.paper,
    letterhead:
      document.letterhead ?? (await readLetterhead(r, profile, titleOf(type, profile), document)),
    logo: await inlineImage(files, document.logoPath ?? profile.logoPath),
    reference: document.number,
    stamp: STAMPS[standingOf(document)],
    addressedAs: WORDING[type].to,
    siteAddress: document.siteAddress,
    facts: [
      ['Date', format.date(document.issueDate)],
      [type === 'quote' ? 'Valid until' : 'Due', dueDate && format.date(dueDate)],
      ['Date of supply', supplyDate && format.date(supplyDate)],
      ['Your reference', document.orderReference],
      [profile.quoteTitle, await numberOf(document.sourceQuoteId)],
      ['Credits invoice', await numberOf(document.creditedInvoiceId)],
      ['Replaces', await numberOf(document.correctsId)],
      ['Paid on', paid && format.date(paid.date)],
      ['Method', paid && methodLabels(format)[paid.method]],
      ['Reference', paid?.reference],
    ],
    body: html`${paid ? paidTable(document, format) : lineTable(document, format)}
      <div class="columns">
        <div>
          ${howToPay(document, profile)}
          ${document.status === 'Accepted' && signature && signatureBlock('Accepted by', signature, format)}
        </div>
        <div class="side">${totals(document, format)}</div>
      </div>
      <div class="block">
        ${titled('Notes', document.notes)} ${titled('Terms', document.terms)}
      </div>`,
  });
}

function asIssuedToday(document: Document, profile: Profile, today: string): Document {
  if (document.status !== 'Draft') return document;
  const draft = toDraft(document);
  return { ...document, ...datesOf(draft, profile, today), terms: termsToPrint(draft, profile) };
}

/** A line this tall may run over a page break rather than leave a gap before it. */
const isLong = ({ description }: Line) =>
  description.length > 600 || description.split('\n').length > 10;

function lineTable({ lines, byRate }: Document, format: Format) {
  const isTaxed = byRate.some((total) => total.rate);
  const rateOf = (line: Line) =>
    byRate
      .find((total) => rateIdOf(total) === line.taxRateId)
      ?.rate?.parts.map((part) => format.percent(part.ppm))
      .join(' + ');
  return html`<table>
    <thead>
      <tr>
        <th>Description</th>
        <th class="figure">Qty</th>
        <th class="figure">Price</th>
        ${isTaxed && html`<th class="figure">Tax</th>`}
        <th class="figure">Amount</th>
      </tr>
    </thead>
    <tbody>
      ${lines.map(
        (line) =>
          html`<tr class="${isLong(line) && 'long'}">
            <td>${paragraph(line.description)}</td>
            <td class="figure">${format.quantity(line.quantityMilli)}</td>
            <td class="figure">${format.money(line.unitCents)}</td>
            ${isTaxed && html`<td class="figure muted">${rateOf(line) ?? 'None'}</td>`}
            <td class="figure">${format.money(lineCents(line))}</td>
          </tr>`,
      )}
    </tbody>
  </table>`;
}

function paidTable({ lines }: Document, format: Format) {
  return html`<table>
    <thead>
      <tr>
        <th>Payment for</th>
        <th class="figure">Amount</th>
      </tr>
    </thead>
    <tbody>
      ${lines.map(
        (line) =>
          html`<tr>
            <td>${line.description}</td>
            <td class="figure">${format.money(line.unitCents)}</td>
          </tr>`,
      )}
    </tbody>
  </table>`;
}

function totals(document: Document, format: Format) {
  const { type, totalCents, balanceCents, receiptDetails } = document;
  const rows = (figures: FigureRow[]) =>
    figures.map((row) => pair(row.label, format.money(row.cents)));
  const settled = rowsBelowTotal(document);
  const ending = settled.length
    ? [
        pair('Total', format.money(totalCents), 'total'),
        rows(settled),
        pair(
          balanceCents < 0 ? 'Refund due' : 'Balance due',
          format.money(Math.abs(balanceCents)),
          'due',
        ),
      ]
    : pair(document.voidedOn ? 'Total' : WORDING[type].total, format.money(totalCents), 'due');
  const stillOwed = receiptDetails?.stillOwedCents;
  return [
    rows(rowsAboveTotal(document, format)),
    ending,
    stillOwed ? pair('Left to pay', format.money(stillOwed), 'block') : null,
  ];
}

function howToPay(document: Document, profile: Profile) {
  const isPayable =
    document.type === 'invoice' && (document.status === 'Draft' || document.balanceCents > 0);
  const link = paymentLinkFor(profile, document);
  if (!isPayable || !(profile.paymentInstructions ?? link)) return null;
  const code = link && qrCode(link);
  return html`<section class="pay">
    ${code && html`<svg viewBox="0 0 ${code.size} ${code.size}" role="img" aria-label="Payment code"><path d="${code.path}" /></svg>`}
    <div>
      <h2>How to pay</h2>
      ${paragraph(profile.paymentInstructions)}
      ${link && html`<p>Scan the code, or <a href="${link}">pay online</a>.</p>`}
    </div>
  </section>`;
}
