import type { GalleryEntry } from '../entry';

export const assessmentsEntries: GalleryEntry[] = [];
