import type { GalleryEntry } from '../entry';

export const requestsEntries: GalleryEntry[] = [];
