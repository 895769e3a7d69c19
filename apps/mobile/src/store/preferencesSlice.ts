import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LanguageSetting } from '../i18n/language';
import type { Appearance } from '../theme/ThemeProvider';
import { signedOut } from './sessionSlice';

export interface PreferencesState {
  appearance: Appearance;
  /** The account's language, or a newer choice. It applies also offline and signed out. */
  language: LanguageSetting;
  /** True from a choice of `language` until an account has stored it. */
  isLanguageUnsaved: boolean;
}

const initialState: PreferencesState = {
  appearance: 'system',
  language: 'system',
  isLanguageUnsaved: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    appearanceChanged(state, { payload: appearance }: PayloadAction<Appearance>) {
      state.appearance = appearance;
    },
    languageChosen(state, { payload: language }: PayloadAction<LanguageSetting>) {
      state.language = language;
      state.isLanguageUnsaved = true;
    },
    languageSaved(state, { payload: language }: PayloadAction<LanguageSetting>) {
      if (language === state.language) state.isLanguageUnsaved = false;
    },
    accountLanguageLoaded(state, { payload: language }: PayloadAction<LanguageSetting>) {
      if (!state.isLanguageUnsaved) state.language = language;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, ({ appearance }) => ({ ...initialState, appearance }));
  },
  selectors: {
    selectAppearance: (state) => state.appearance,
    selectLanguageSetting: (state) => state.language,
    selectUnsavedLanguage: (state) => (state.isLanguageUnsaved ? state.language : null),
  },
});

export const { accountLanguageLoaded, appearanceChanged, languageChosen, languageSaved } =
  preferencesSlice.actions;
export const { selectAppearance, selectLanguageSetting, selectUnsavedLanguage } =
  preferencesSlice.selectors;
