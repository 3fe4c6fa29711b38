import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const biometricsSlice = createSlice({
  name: 'biometrics',
  /** Whether the secure store holds a device credential. */
  initialState: { isEnabled: false },
  reducers: {
    biometricsChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.isEnabled = payload;
    },
  },
  selectors: { selectIsBiometricsEnabled: (state) => state.isEnabled },
});

export const { biometricsChanged } = biometricsSlice.actions;
export const { selectIsBiometricsEnabled } = biometricsSlice.selectors;
