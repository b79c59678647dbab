import { formatFor } from '../base/format';
import type { Period } from '../base/periods';
import type { Files } from '../base/services/files';
import { inlineImage } from '../base/stored-images';
import { readLetterhead } from '../billing/sealing';
import { describeMovement, readStatement } from '../billing/statements';
import type { Reader } from '../db/store';
import { readProfile } from '../settings/profile';
import { html, type Html } from './html';
import { pair, paragraph, printablePage, titled } from './page';

export async function readStatementPage(
  r: Reader,
  files: Files,
  customerId: string,
  period: Period,
) {
  const profile = await readProfile(r);
  const format = formatFor(r.locale, profile.currency);
  const letterhead = await readLetterhead(r, profile, 'Statement', { customerId });
  const { openingCents, entries, closingCents } = await readStatement(r, customerId, period);
  const details = (entry: (typeof entries)[number]) =>
    html`${describeMovement(entry, format)}
    ${entry.siteAddress !== letterhead.to.address && paragraph(entry.siteAddress?.split('\n')[0], 'muted')}`;
  const row = (date: string, what: string | Html, cents: number | null, balanceCents: number) =>
    html`<tr>
      <td class="tight">${format.date(date)}</td>
      <td>${what}</td>
      <td class="figure">${cents !== null && format.money(cents)}</td>
      <td class="figure">${format.balance(balanceCents)}</td>
    </tr>`;

  return printablePage({
    fileName: `Statement ${period.to} ${letterhead.to.name}`,
    paper: profile.paper,
    letterhead,
    logo: await inlineImage(files, profile.logoPath),
    reference: null,
    addressedAs: 'Account of',
    facts: [
      ['Date', format.date(r.today)],
      ['From', format.date(period.from)],
      ['To', format.date(period.to)],
    ],
    body: html`<table>
        <thead>
          <tr>
            <th>Date</th>
            <th>Details</th>
            <th class="figure">Amount</th>
            <th class="figure">Balance</th>
          </tr>
        </thead>
        <tbody>
          ${row(period.from, 'Opening balance', null, openingCents)}
          ${entries.map((entry) => row(entry.date, details(entry), entry.cents, entry.balanceCents))}
        </tbody>
      </table>
      <div class="columns">
        <div>${closingCents > 0 && titled('How to pay', profile.paymentInstructions)}</div>
        <div class="side">
          ${pair(closingCents < 0 ? 'In credit' : 'Balance due', format.money(Math.abs(closingCents)), 'due')}
        </div>
      </div>`,
  });
}
