import { renderHook } from '@testing-library/react-native';

import openApi from '../../../../../servers/api/openapi.json';
import { resources } from '../../i18n/i18n';
import { useErrorMessage } from './useErrorMessage';

const translateError = (error) => renderHook(useErrorMessage).result.current(error);

test.each(Object.keys(resources))('every server error code has a message in %s', (language) => {
  expect(Object.keys(resources[language].errors.codes)).toEqual(
    expect.arrayContaining(openApi.components.schemas.ErrorCode.enum),
  );
});

test.each([
  [1, 'Too many attempts. Try again in 1 second.'],
  [61, 'Too many attempts. Try again in 2 minutes.'],
])('a rate limit of %i seconds states the delay', (retryAfterSeconds, expectedMessage) => {
  expect(translateError({ code: 'rate_limited', status: 429, retryAfterSeconds })).toBe(
    expectedMessage,
  );
});

test.each([{ code: 'added_later', status: 409 }, new TypeError('x is not a function')])(
  'an unknown error gets the general message',
  (error) => {
    expect(translateError(error)).toBe('Something went wrong. Try again.');
  },
);
