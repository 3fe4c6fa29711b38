import type { GalleryEntry } from '../entry';

export const securityEntries: GalleryEntry[] = [];
