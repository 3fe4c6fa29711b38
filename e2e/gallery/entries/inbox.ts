import type { GalleryEntry } from '../entry';

export const inboxEntries: GalleryEntry[] = [];
