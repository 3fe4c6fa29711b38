/** The names of everything that the app stores. docs/offline.md describes each. */

/** Raise it when a cached response changes shape: entries of other versions are deleted. */
const CACHE_VERSION = 1;
/** Raise it when `Draft` changes shape: drafts of other versions are never read. */
const DRAFTS_VERSION = 1;

export const OWNER_KEY = 'owner';
export const CACHE_PREFIX = 'cache.';
export const CURRENT_CACHE_PREFIX = `${CACHE_PREFIX}v${CACHE_VERSION}.`;

export function getDraftsKey(userId: string): string {
  return `drafts.v${DRAFTS_VERSION}.${userId}`;
}

export const SECURE_SESSION_KEY = 'session';
export const SECURE_DEVICE_SECRET_KEY = 'deviceSecret';

export function getSecureEncryptionKeyName(userId: string): string {
  return `encryptionKey.${userId}`;
}
