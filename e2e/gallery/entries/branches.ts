import type { GalleryEntry } from '../entry';

export const branchesEntries: GalleryEntry[] = [];
