import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import {
  PAGE_MARGIN,
  PAPER_SIZES,
  type Printable,
  type Printer,
} from '../core/base/services/printer';
import { takingTurns } from '../core/base/turns';
import { newFileAt } from './files';

const RENDER_TIMEOUT_MS = 60_000;
const MARGINS = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };

function renderNow({ html, paper }: Printable): Promise<string> {
  // iOS takes its margins as an option and Android from @page. Each must get only its own.
  const page =
    Platform.OS === 'ios'
      ? {
          html: html.replace('</head>', '<style>@page { margin: 0 }</style></head>'),
          margins: MARGINS,
        }
      : { html, textZoom: 100 };
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The PDF took too long')), RENDER_TIMEOUT_MS);
    printToFileAsync({ ...page, ...PAPER_SIZES[paper] })
      .finally(() => clearTimeout(timer))
      .then(({ uri }) => resolve(uri), reject);
  });
}

// Two renders at once can hang.
const inTurn = takingTurns();
const render = (printable: Printable) => inTurn(() => renderNow(printable));

const isCancellation = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';

export const printer: Printer = {
  toPdf: async (printable, path) => new File(await render(printable)).move(newFileAt(path)),
  async print(printable) {
    try {
      await printAsync({ uri: await render(printable) });
    } catch (error) {
      if (!isCancellation(error)) throw error;
    }
  },
};
