import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ToastHost';
import type { PdfDocument } from '../../platform/documents';
import { useAdapters } from '../../platform/environment';

/** Prints and shares a document, and tells the user if that fails. It needs no connection. */
export function usePdfSharing() {
  const { t } = useTranslation();
  const { documents } = useAdapters();
  const [isSharing, setIsSharing] = useState(false);

  const sharePdf = async (pdfDocument: PdfDocument) => {
    if (isSharing) return;
    setIsSharing(true);
    try {
      await documents.sharePdf(pdfDocument);
    } catch {
      showToast({
        tone: 'danger',
        title: t('statements.share.failureTitle'),
        message: t('statements.share.failureMessage'),
      });
    } finally {
      setIsSharing(false);
    }
  };

  return { isSharing, sharePdf };
}
