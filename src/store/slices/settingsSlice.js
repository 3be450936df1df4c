import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../../config/defaults';
import { convertGasSettings } from '../../domain/units';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    /** A new volumeUnit converts the gas settings here; reduceUserData converts for a new distanceUnit. */
    settingsChanged: (settings, { payload: changes }) => ({
      ...settings,
      ...convertGasSettings(
        settings,
        changes.volumeUnit ?? settings.volumeUnit,
      ),
      ...changes,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
