export interface PdfDocument {
  /** With its `.pdf` extension, and no path separator. */
  fileName: string;
  html: string;
}

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface Documents {
  /** Prints to an A4 PDF and opens the share sheet. Dismissing the sheet resolves too. */
  sharePdf(pdfDocument: PdfDocument): Promise<void>;
  shareTextFile(textFile: TextFile): Promise<void>;
  /** Deletes every file that was written for sharing. */
  deleteAllDocuments(): Promise<void>;
}
