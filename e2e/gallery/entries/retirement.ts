import type { GalleryEntry } from '../entry';

export const retirementEntries: GalleryEntry[] = [];
