import type { GalleryEntry } from '../entry';

export const helpEntries: GalleryEntry[] = [];
