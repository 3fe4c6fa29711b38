import type { GalleryEntry } from '../entry';

export const ombudsmanEntries: GalleryEntry[] = [];
