import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A past period that is not in the agency's record. It never leaves the phone. */
export interface SimulatedPeriod {
  id: string;
  employerName: string;
  startDate: string;
  endDate: string;
}

export const simulationSlice = createSlice({
  name: 'simulation',
  initialState: [] as SimulatedPeriod[],
  reducers: {
    simulatedPeriodSaved: (periods, { payload }: PayloadAction<SimulatedPeriod>) => [
      ...periods.filter(({ id }) => id !== payload.id),
      payload,
    ],
    simulatedPeriodRemoved: (periods, { payload: removedId }: PayloadAction<string>) =>
      periods.filter(({ id }) => id !== removedId),
  },
  selectors: { selectSimulatedPeriods: (periods) => periods },
});

export const { simulatedPeriodSaved, simulatedPeriodRemoved } = simulationSlice.actions;
export const { selectSimulatedPeriods } = simulationSlice.selectors;
