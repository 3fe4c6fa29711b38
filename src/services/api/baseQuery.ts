import type { BaseQueryFn } from '@reduxjs/toolkit/query';

import type { Environment } from '../../platform/environment';
import {
  type SessionState,
  selectToken,
  selectUserId,
  sessionEnded,
} from '../../store/sessionSlice';
import { obtainToken } from '../session/obtainToken';
import type { ApiFailure } from './failure';
import { type ApiCall, sendCall } from './sendCall';

const UNREACHABLE = { error: { kind: 'network' } } as const;

function getStatus(failure: ApiFailure | undefined): number | undefined {
  if (failure?.kind === 'refused') return failure.problem.status;
  return failure?.kind === 'server' ? failure.status : undefined;
}

export const baseQuery: BaseQueryFn<ApiCall, unknown, ApiFailure> = async (
  call,
  { dispatch, extra, getState, signal },
) => {
  const getSessionState = () => getState() as { session: SessionState };
  const getToken = () => selectToken(getSessionState());

  const userId = selectUserId(getSessionState());
  if (userId && !getToken()) {
    await dispatch(obtainToken());
    if (!getToken() || selectUserId(getSessionState()) !== userId) return UNREACHABLE;
  }

  const token = getToken();
  const result = await sendCall((extra as Environment).config, { signal, ...call }, token);
  if (token && getToken() !== token) {
    // The session ended during the call, and the store may now belong to someone else.
    return UNREACHABLE;
  }
  if (token && getStatus(result.error) === 401) {
    dispatch(sessionEnded('expired'));
  }
  return result;
};
