import type { Documents } from '../../src/platform/documents';

/** Opens a document in a new tab, with the browser's print dialog, which can save a PDF. */
export function createDocuments(): Documents {
  const objectUrls: string[] = [];
  return {
    async sharePdf({ html }) {
      const url = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
      objectUrls.push(url);
      const tab = window.open(url);
      if (!tab) throw new Error('The browser blocked the tab of the document');
      tab.addEventListener('load', () => tab.print());
    },

    async deleteAllDocuments() {
      objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
    },
  };
}
