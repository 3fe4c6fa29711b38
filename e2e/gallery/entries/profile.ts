import type { GalleryEntry } from '../entry';

export const profileEntries: GalleryEntry[] = [];
