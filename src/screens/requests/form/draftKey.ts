import type { RequestFormParams } from './formValues';

const KEY_PREFIX = 'request:';

/** Each pre-fill has its own draft, so that a draft never replaces another subject's answers. */
export function buildDraftKey({ serviceCode, answers, appealedRequestId }: RequestFormParams) {
  return KEY_PREFIX + JSON.stringify({ serviceCode, answers, appealedRequestId });
}

/** Returns the params that reopen the draft, or undefined for the draft of another form. */
export function parseDraftKey(key: string): RequestFormParams | undefined {
  return key.startsWith(KEY_PREFIX) ? JSON.parse(key.slice(KEY_PREFIX.length)) : undefined;
}
