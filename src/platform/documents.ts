export interface PdfDocument {
  /** With its `.pdf` extension, and no path separator. */
  fileName: string;
  html: string;
}

export interface Documents {
  /** Prints to an A4 PDF and opens the share sheet. Dismissing the sheet resolves too. */
  sharePdf(pdfDocument: PdfDocument): Promise<void>;
  /** Deletes every PDF that `sharePdf` wrote. */
  deleteAllDocuments(): Promise<void>;
}
