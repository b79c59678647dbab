import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { printer } from './printer';

const mockMove = jest.fn();
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function (uri) {
    return { move: (target) => mockMove(uri, target) };
  },
}));
jest.mock('./files', () => ({ newFileAt: (path) => `app/${path}` }));

const page = { name: 'INV-0001', html: '<head></head>', paper: 'A4' };

beforeEach(() => {
  jest.resetAllMocks();
  printToFileAsync.mockResolvedValue({ uri: 'cache/random.pdf' });
});

test('a PDF gets its paper, one kind of margin, and its own name', async () => {
  await printer.toPdf(page, 'scratch/INV-0001.pdf');
  const perPlatform = {
    ios: {
      html: expect.stringContaining('margin: 0'),
      margins: { top: 42, right: 42, bottom: 42, left: 42 },
    },
    android: { html: page.html, textZoom: 100 },
  };
  expect(printToFileAsync).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    ...perPlatform[Platform.OS],
  });
  expect(mockMove).toHaveBeenCalledWith('cache/random.pdf', 'app/scratch/INV-0001.pdf');
});

test('cancelling the print dialog is not a failure, and anything else is', async () => {
  printAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));
  await expect(printer.print(page)).resolves.toBeUndefined();
  printAsync.mockRejectedValueOnce(new Error('No printer'));
  await expect(printer.print(page)).rejects.toThrow('No printer');
});

test('renders take turns, and one that hangs does not hold up the next for ever', async () => {
  jest.useFakeTimers();
  printToFileAsync.mockReturnValueOnce(new Promise(() => undefined));
  const outcomes = Promise.allSettled([printer.toPdf(page, 'a.pdf'), printer.toPdf(page, 'b.pdf')]);
  await jest.advanceTimersByTimeAsync(59_000);
  expect(printToFileAsync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(2000);
  expect((await outcomes).map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
