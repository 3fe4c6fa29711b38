import type { Documents, PdfDocument, TextFile } from '../../src/platform/documents';

export interface FakeDocuments extends Documents {
  /** The files that were shared and not deleted, oldest first. */
  sharedPdfs: PdfDocument[];
  sharedTextFiles: TextFile[];
  /** When set, sharing rejects with it. */
  shareError?: Error;
}

export function createDocuments(): FakeDocuments {
  const documents: FakeDocuments = {
    sharedPdfs: [],
    sharedTextFiles: [],
    async sharePdf(pdfDocument) {
      if (documents.shareError) throw documents.shareError;
      documents.sharedPdfs.push(pdfDocument);
    },
    async shareTextFile(textFile) {
      if (documents.shareError) throw documents.shareError;
      documents.sharedTextFiles.push(textFile);
    },
    async deleteAllDocuments() {
      documents.sharedPdfs = [];
      documents.sharedTextFiles = [];
    },
  };
  return documents;
}
