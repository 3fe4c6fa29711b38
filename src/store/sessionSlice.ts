import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Why the user must sign in again. Null after "Sair" and on a first start. */
export type SessionEndReason = 'expired' | 'idle' | null;

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; reason: SessionEndReason }
  /** `token` is undefined after an offline biometric unlock, until the server is reached. */
  | { status: 'signedIn'; token: string | undefined; userId: string };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring' } as SessionState,
  reducers: {
    sessionStarted: (
      _,
      { payload }: PayloadAction<{ token: string | undefined; userId: string }>,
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
    selectUserId: (session) => (session.status === 'signedIn' ? session.userId : undefined),
    selectSessionEndReason: (session) => (session.status === 'signedOut' ? session.reason : null),
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectSessionStatus, selectToken, selectUserId, selectSessionEndReason } =
  sessionSlice.selectors;
