import { printAsync, printToFileAsync } from 'expo-print';

import { printer } from '@/services/device/printer';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn().mockResolvedValue({ uri: 'file:///cache/Print/1f.pdf' }),
}));

const A4_SIZE = { width: 595, height: 842 };
const PDF_URI = 'file:///cache/Print/1f.pdf';

function mockPrintError(code) {
  printAsync.mockRejectedValueOnce(Object.assign(new Error('Printing error'), { code }));
}

test('returns the URI of the rendered PDF', async () => {
  expect(await printer.createPdf('<p>Sign</p>', A4_SIZE)).toBe('file:///cache/Print/1f.pdf');
});

test('renders at the page size, whatever the system font size', async () => {
  await printer.createPdf('<p>Sign</p>', A4_SIZE);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Sign</p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('opens the print dialog with the PDF file', async () => {
  await printer.printPdf(PDF_URI);

  expect(printAsync).toHaveBeenLastCalledWith({ uri: 'file:///cache/Print/1f.pdf' });
});

test('resolves if the user closes the iOS print dialog', async () => {
  mockPrintError('ERR_PRINT_INCOMPLETE');

  await expect(printer.printPdf(PDF_URI)).resolves.toBeUndefined();
});

test('rejects if the print job fails', async () => {
  mockPrintError('ERR_PRINTING_JOB_FAILED');

  await expect(printer.printPdf(PDF_URI)).rejects.toThrow('Printing error');
});
