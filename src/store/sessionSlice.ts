import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Why the user must sign in again. Null after "Sair" and on a first start. */
export type SessionEndReason = 'expired' | 'idle' | null;

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; reason: SessionEndReason }
  | { status: 'signedIn'; token: string; userId: string };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring' } as SessionState,
  reducers: {
    sessionStarted: (
      _,
      { payload }: PayloadAction<{ token: string; userId: string }>,
    ): SessionState => ({
      status: 'signedIn',
      ...payload,
    }),
    sessionEnded: (_, { payload }: PayloadAction<SessionEndReason>): SessionState => ({
      status: 'signedOut',
      reason: payload,
    }),
  },
  selectors: {
    selectSessionStatus: (session) => session.status,
    selectToken: (session) => (session.status === 'signedIn' ? session.token : undefined),
    selectSessionEndReason: (session) => (session.status === 'signedOut' ? session.reason : null),
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectSessionStatus, selectToken, selectSessionEndReason } = sessionSlice.selectors;
