import type { ReactElement } from 'react';

import type { PdfDocument } from '../../platform/documents';
import type { Issuance } from '../../services/pdf/layout';

export type PdfBuilder = (issuance: Issuance) => PdfDocument;

/** What one type of statement puts on the screen and in its PDF. */
export interface StatementContent {
  summary: ReactElement;
  /** The list's rows. Each has a key. */
  cards: ReactElement[];
  buildPdf: PdfBuilder;
}
