import type { Documents, PdfDocument } from '../../src/platform/documents';

export interface FakeDocuments extends Documents {
  /** The documents that were shared and not deleted, oldest first. */
  storedDocuments: PdfDocument[];
  /** When set, `sharePdf` rejects with it. */
  shareError?: Error;
}

export function createDocuments(): FakeDocuments {
  const documents: FakeDocuments = {
    storedDocuments: [],
    async sharePdf(pdfDocument) {
      if (documents.shareError) throw documents.shareError;
      documents.storedDocuments.push(pdfDocument);
    },
    async deleteAllDocuments() {
      documents.storedDocuments = [];
    },
  };
  return documents;
}
