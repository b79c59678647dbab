import { refuse } from '../../src/core/base/refusal';
import type { Printer } from '../../src/core/base/services/printer';
import { writeBlob } from './files';

export const printer: Printer = {
  async toPdf({ html }, path) {
    const response = await fetch('/pdf', { method: 'POST', body: html }).catch(() =>
      refuse(
        'In a browser the dev server makes PDFs, and it cannot be reached. Print still works.',
      ),
    );
    if (!response.ok) throw new Error(`The dev server answered ${response.status}`);
    await writeBlob(path, await response.blob());
  },

  async print({ html }) {
    document.getElementById('printing')?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: 'printing',
      srcdoc: html,
      hidden: true,
    });
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
