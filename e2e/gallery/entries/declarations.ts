import type { GalleryEntry } from '../entry';

export const declarationsEntries: GalleryEntry[] = [];
