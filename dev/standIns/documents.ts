import type { Documents } from '../../src/platform/documents';

/** Opens a PDF's HTML in a new tab with the browser's print dialog, and downloads a text file. */
export function createDocuments(): Documents {
  const objectUrls: string[] = [];
  const createObjectUrl = (text: string, type: string) => {
    const url = URL.createObjectURL(new Blob([text], { type }));
    objectUrls.push(url);
    return url;
  };

  return {
    async sharePdf({ html }) {
      const tab = window.open(createObjectUrl(html, 'text/html'));
      if (!tab) throw new Error('The browser blocked the tab of the document');
      tab.addEventListener('load', () => tab.print());
    },

    async shareTextFile({ fileName, mimeType, text }) {
      const link = document.createElement('a');
      link.href = createObjectUrl(text, mimeType);
      link.download = fileName;
      link.click();
    },

    async deleteAllDocuments() {
      objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
    },
  };
}
