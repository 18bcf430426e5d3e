import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { createDocuments } from './documents';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// jest-expo replaces the native file system with one in memory.
const documents = createDocuments();

function writePrintOutput() {
  const file = new File(Paths.cache, 'Print', 'random.pdf');
  file.create({ intermediates: true, overwrite: true });
  file.write('%PDF');
  return file;
}

beforeEach(async () => {
  Print.printToFileAsync.mockImplementation(async () => ({ uri: writePrintOutput().uri }));
  await documents.deleteAll();
});

test('createPdf prints on A4', async () => {
  await documents.createPdf({ html: '<p>', fileName: 'a.pdf' });

  expect(Print.printToFileAsync).toHaveBeenCalledWith({ html: '<p>', width: 595, height: 842 });
});

test('createPdf moves the printed file to fileName', async () => {
  const file = new File(await documents.createPdf({ html: '<p>', fileName: 'a.pdf' }));

  expect([file.name, await file.text()]).toEqual(['a.pdf', '%PDF']);
});

test('createTextFile replaces a file of the same name', async () => {
  await documents.createTextFile({ text: 'first version', fileName: 'a.csv' });

  const uri = await documents.createTextFile({ text: 'Zoë', fileName: 'a.csv' });

  expect(await new File(uri).text()).toBe('Zoë');
});

test.each([
  ['pdf', { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }],
  ['csv', { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }],
])('share declares the type of a %s file', async (format, expectedOptions) => {
  await documents.share({ uri: 'file:///a', format });

  expect(Sharing.shareAsync).toHaveBeenLastCalledWith(
    'file:///a',
    expect.objectContaining(expectedOptions),
  );
});

test('deleteAll deletes exports and unmoved print output, and no other file', async () => {
  await documents.createTextFile({ text: 'a', fileName: 'a.csv' });
  writePrintOutput();
  new File(Paths.cache, 'other.txt').create();

  await documents.deleteAll();

  expect(new Directory(Paths.cache).list().map(({ name }) => name)).toEqual(['other.txt']);
});
