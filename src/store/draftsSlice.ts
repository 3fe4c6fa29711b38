import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Draft {
  values: Record<string, unknown>;
  idempotencyKey: string;
  savedAt: number;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Record<string, Draft>,
  reducers: {
    draftSaved: (drafts, { payload }: PayloadAction<{ key: string; draft: Draft }>) => {
      drafts[payload.key] = payload.draft;
    },
    draftDeleted: (drafts, { payload: key }: PayloadAction<string>) => {
      delete drafts[key];
    },
  },
});

export const { draftSaved, draftDeleted } = draftsSlice.actions;
