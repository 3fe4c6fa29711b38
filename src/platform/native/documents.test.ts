import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createDocuments } from './documents';

const mockFileUris = new Set<string>();

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => {
    mockFileUris.add('file:///cache/Print/random.pdf');
    return { uri: 'file:///cache/Print/random.pdf', numberOfPages: 1 };
  }),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    get exists() {
      return [...mockFileUris].some((uri) => uri.startsWith(this.uri));
    }
    async move(destination: Entry, options?: { overwrite: boolean }) {
      if (destination.exists && !options?.overwrite) throw new Error('Destination already exists');
      mockFileUris.delete(this.uri);
      mockFileUris.add(destination.uri);
    }
    delete() {
      if (!this.exists) throw new Error('Path does not exist');
      mockFileUris.forEach((uri) => uri.startsWith(this.uri) && mockFileUris.delete(uri));
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'file:///cache' } };
});

const PDF_DOCUMENT = { fileName: 'Extrato.pdf', html: '<p>Extrato</p>' };
const documents = createDocuments();

beforeEach(() => {
  jest.clearAllMocks();
  mockFileUris.clear();
});

it('prints on A4', async () => {
  await documents.sharePdf(PDF_DOCUMENT);

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
});

it('shares the file under its readable name', async () => {
  await documents.sharePdf(PDF_DOCUMENT);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Print/Extrato.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

it('overwrites an earlier file of the same name', async () => {
  await documents.sharePdf(PDF_DOCUMENT);

  await documents.sharePdf(PDF_DOCUMENT);

  expect([...mockFileUris]).toEqual(['file:///cache/Print/Extrato.pdf']);
});

it('deletes the shared files', async () => {
  await documents.sharePdf(PDF_DOCUMENT);

  await documents.deleteAllDocuments();

  expect([...mockFileUris]).toEqual([]);
});

it('resolves when there is nothing to delete', async () => {
  await expect(documents.deleteAllDocuments()).resolves.toBeUndefined();
});
