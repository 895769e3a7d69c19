import { isAnyOf } from '@reduxjs/toolkit';

import type { StartListening } from '../../startup/createListeners';
import {
  accountLanguageLoaded,
  languageChosen,
  languageSaved,
  selectUnsavedLanguage,
} from '../../store/preferencesSlice';
import { deletionRuledOut, selectIsSignedIn, signedIn } from '../../store/sessionSlice';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { accountApi } from '../api/accountApi';
import { baseQuery } from '../api/baseApi';

const { getAccount, logIn } = accountApi.endpoints;

function addLanguageListeners(startListening: StartListening): void {
  startListening({
    matcher: logIn.matchFulfilled,
    effect: ({ payload }, { dispatch }) =>
      void dispatch(accountLanguageLoaded(payload.user.language)),
  });

  startListening({
    matcher: getAccount.matchFulfilled,
    effect: ({ payload }, { dispatch }) => void dispatch(accountLanguageLoaded(payload.language)),
  });

  // The account loads again on each reconnection and return to the app, which retries the save.
  // It is not the mutation, whose failure reloads the account and would thus retry without end.
  const enqueueSave = createTaskQueue();
  startListening({
    matcher: isAnyOf(languageChosen, signedIn, getAccount.matchFulfilled),
    effect: (_action, api) =>
      enqueueSave(async () => {
        const language = selectUnsavedLanguage(api.getState());
        if (language === null || !selectIsSignedIn(api.getState())) return;
        const request = { url: '/account', method: 'PATCH', body: { language } };
        const { error } = await baseQuery(request, api);
        if (!error) api.dispatch(languageSaved(language));
      }),
  });
}

export function addAccountListeners(startListening: StartListening): void {
  addLanguageListeners(startListening);

  startListening({
    matcher: getAccount.matchFulfilled,
    effect: (_action, { dispatch }) => void dispatch(deletionRuledOut()),
  });
}
