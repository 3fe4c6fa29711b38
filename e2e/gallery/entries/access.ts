import type { GalleryEntry } from '../entry';

export const accessEntries: GalleryEntry[] = [];
