import type { GalleryEntry } from '../entry';

export const statementsEntries: GalleryEntry[] = [];
