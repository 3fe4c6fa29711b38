import type { Locator } from '@playwright/test';
import { encode } from 'jpeg-js';

const BYTES_PER_PIXEL = 4;
const LINE_SPACING = 60;
const LINE_HEIGHT = 14;

export interface PhotoFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Returns a JPEG that resembles a page of text: grey lines on a light background. */
export function generateJpeg({ width = 600, height = 800 } = {}): PhotoFile {
  const rowLength = width * BYTES_PER_PIXEL;
  const margin = Math.floor(width / 8) * BYTES_PER_PIXEL;
  const data = Buffer.alloc(rowLength * height, 245);
  for (let row = LINE_SPACING; row < height - LINE_SPACING; row += 1) {
    if (row % LINE_SPACING < LINE_HEIGHT) {
      data.fill(170, row * rowLength + margin, (row + 1) * rowLength - margin);
    }
  }
  const buffer = encode({ data, width, height }, 80).data;
  return { name: 'document.jpg', mimeType: 'image/jpeg', buffer };
}

/** Presses `trigger`, which opens the camera or the gallery, and picks `files`. */
export async function choosePhotos(trigger: Locator, files = [generateJpeg()]): Promise<void> {
  const [chooser] = await Promise.all([
    trigger.page().waitForEvent('filechooser'),
    trigger.click(),
  ]);
  await chooser.setFiles(files);
}
