import { expect, type App } from '../support/app';
import { readPdf } from '../support/pdf';

/** Opens the app afresh on a morning in 2027. `offset` is the person's own from UTC. */
export const morningsIn = (offset: string) => async (app: App, monthAndDay: string) => {
  await app.page.clock.setSystemTime(new Date(`2027-${monthAndDay}T08:00:00${offset}`));
  await app.open();
};

type TypedLine = [description: string, quantity: string, price: string, rate?: string];

/** Types lines into an editor whose first line is open. */
export async function enterLines(app: App, ...lines: TypedLine[]) {
  for (const [index, [description, quantity, price, rate]] of lines.entries()) {
    if (index > 0) await app.tap('Add line');
    await app.fill({ Description: description, Quantity: quantity, 'Unit price': price });
    if (rate) await app.tap(rate);
  }
}

export async function seesFacts(app: App, facts: Record<string, string>) {
  for (const [label, value] of Object.entries(facts)) await app.seesFact(label, value);
}

/** Taps Share, and checks what the customer would read. */
export async function sharesPdf(app: App, text: RegExp, button: string | RegExp = 'Share') {
  expect((await readPdf((await app.shared(button)).bytes)).text).toMatch(text);
}

/** From the list of reports, checks rows of one report's CSV and comes back. */
export async function reportHas(app: App, title: string, ...rows: string[]) {
  await app.tap(new RegExp(`^${title}`));
  const csv = String((await app.shared('Export CSV')).bytes);
  for (const row of rows) expect(csv).toContain(row);
  await app.tap('Back');
}
