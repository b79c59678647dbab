import { sampleLogo } from '../../testing/pictures';
import type { App } from './app';

async function addLogo(app: App) {
  await app.pick('Add a logo', { name: 'logo.png', mimeType: 'image/png', buffer: sampleLogo() });
  await app.sees('Change');
}

/** From first launch to Home. */
export async function onboard(
  app: App,
  fields: Record<string, string> = {},
  { logo = false } = {},
) {
  await app.open();
  await app.fill({ 'Business name': 'Sample Plumbing', ...fields });
  if (logo) await addLogo(app);
  await app.tap('Save and start');
  await app.sees('Owed to you');
}

/** Adds a customer from inside a form's customer picker. */
export async function pickNewCustomer(app: App, name: string) {
  await app.tap(/^Customer:/);
  await app.fill({ 'Search or type a new name': name });
  await app.tap(`Add “${name}”`);
  await app.control(`Customer: ${name}`).waitFor();
}

/** 2 × 50.00 taxable and 1 × 20.00 not, in an editor whose first line is open. */
export async function enterStandardLines(app: App) {
  await app.fill({ Description: 'Labour', Quantity: '2', 'Unit price': '50.00' });
  await app.tap('Add line');
  await app.fill({ Description: 'Permit', 'Unit price': '20.00' });
  await app.tap('Taxable');
}
