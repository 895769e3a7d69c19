import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { LanguageSetting } from '../i18n/language';
import { accountApi, selectAccount } from '../services/api/accountApi';
import type { Appearance } from '../theme/ThemeProvider';
import type { RootState } from './types';

export interface PreferencesState {
  appearance: Appearance;
  /** The language of the last account. It applies while no account is loaded. */
  language: LanguageSetting;
}

const initialState: PreferencesState = { appearance: 'system', language: 'system' };

const { getAccount, logIn, updateAccount } = accountApi.endpoints;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    appearanceChanged(state, { payload: appearance }: PayloadAction<Appearance>) {
      state.appearance = appearance;
    },
  },
  extraReducers: (builder) => {
    builder
      .addMatcher(logIn.matchFulfilled, (state, { payload }) => {
        state.language = payload.user.language;
      })
      .addMatcher(
        isAnyOf(getAccount.matchFulfilled, updateAccount.matchFulfilled),
        (state, { payload }) => {
          state.language = payload.language;
        },
      );
  },
  selectors: { selectAppearance: (state) => state.appearance },
});

export const { appearanceChanged } = preferencesSlice.actions;
export const { selectAppearance } = preferencesSlice.selectors;

export function selectLanguageSetting(state: RootState): LanguageSetting {
  return selectAccount(state)?.language ?? state.preferences.language;
}
