import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Draft {
  values: Record<string, unknown>;
  idempotencyKey: string;
  savedAt: number;
}

export type Drafts = Record<string, Draft>;

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Drafts,
  reducers: {
    draftSaved: (drafts, { payload }: PayloadAction<{ key: string; draft: Draft }>) => {
      drafts[payload.key] = payload.draft;
    },
    draftDeleted: (drafts, { payload: key }: PayloadAction<string>) => {
      delete drafts[key];
    },
    draftsRestored: (_, { payload }: PayloadAction<Drafts>) => payload,
  },
  selectors: { selectHasDrafts: (drafts) => Object.keys(drafts).length > 0 },
});

export const { draftSaved, draftDeleted, draftsRestored } = draftsSlice.actions;
export const { selectHasDrafts } = draftsSlice.selectors;
