import { screen, waitFor } from 'expo-router/testing-library';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { nodeDevice } from '../testing/node-device';
import { fill, launch, sees, tap } from './support/app';

test('the main job, from first launch to a receipt', async () => {
  const errors = jest.spyOn(console, 'error');
  const device = nodeDevice();
  const logo = join(device.folder, 'picked.png');
  mkdirSync(device.folder, { recursive: true });
  writeFileSync(logo, 'logo bytes');
  device.pickers.photos = async () => [{ uri: logo, name: 'logo.png', mime: 'image/png' }];
  device.printer.toPdf = jest.fn();
  device.share = jest.fn();
  await launch(device);

  await fill({ 'Business name': 'Sample Plumbing', 'Tax rate': '10' });
  await tap('Add a logo');
  await sees('Change');
  await tap('Save and start', 'New', 'Customer');
  await fill({ Name: 'Dana Sample' });
  await tap('Save');
  await sees('Timeline');
  await tap('New', 'Job');
  await fill({ Title: 'Replace water heater' });
  await tap('Save', 'Quote');

  await fill({ Description: 'Labour', Quantity: '2', 'Unit price': '50' });
  await tap('Add line');
  await fill({ Description: 'Permit', 'Unit price': '20' });
  await tap('Taxable');
  await sees('$130.00');
  await tap('Issue quote', 'Accept', 'Convert to invoice');
  await sees('Unpaid');

  await tap('Share');
  await waitFor(() => expect(device.share).toHaveBeenCalled(), { timeout: 60_000 });
  expect(device.share).toHaveBeenCalledWith(
    expect.stringMatching(/\/INV-0001\.pdf$/),
    'application/pdf',
  );
  expect(device.printer.toPdf.mock.calls[0][0].html).toContain(
    `data:image/png;base64,${btoa('logo bytes')}`,
  );

  await tap('Record payment', 'Save', 'Create receipt');
  await sees('Receipt REC-0001');
  await tap('Preview');
  expect(await screen.findByTestId('page', {}, { timeout: 60_000 })).toHaveTextContent(
    /Total received.*\$130\.00/,
  );
  expect(errors).not.toHaveBeenCalled();
});
