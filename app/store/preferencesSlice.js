import { createSlice } from '@reduxjs/toolkit';

/** Small per-session values that survive a restart, such as a dismissed prompt. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {},
  reducers: { setPreferences: (state, { payload }) => ({ ...state, ...payload }) },
  selectors: { selectPreferences: (state) => state },
});

export const { setPreferences } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
