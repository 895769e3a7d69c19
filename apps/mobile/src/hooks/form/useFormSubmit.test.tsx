import { act, renderHook } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import '../../i18n/i18n';
import { useFormSubmit } from './useFormSubmit';

function renderForm(onSubmit, fieldsByCode) {
  return renderHook(() => {
    const form = useForm({ defaultValues: { name: '', password: '' } });
    return { errors: form.formState.errors, submit: useFormSubmit(form, onSubmit, fieldsByCode) };
  }).result;
}

async function submitWithError(error, fieldsByCode) {
  const form = renderForm(() => Promise.reject(error), fieldsByCode);
  await act(async () => form.current.submit());
  return form.current.errors;
}

test('a nested field error shows under its form field', async () => {
  const fields = [{ field: 'place.name', code: 'string_too_long' }];
  const errors = await submitWithError({ code: 'invalid_request', status: 422, fields });
  expect(errors.name.message).toBe('This is too long.');
});

test('an error code shows under the field assigned to it', async () => {
  const error = { code: 'wrong_password', status: 403 };
  const errors = await submitWithError(error, { wrong_password: 'password' });
  expect(errors.password.message).toBe("That's not your password.");
});

test('an error of a field that the form lacks shows for the whole form', async () => {
  const fields = [{ field: 'cityId', code: 'missing' }];
  const errors = await submitWithError({ code: 'invalid_request', status: 422, fields });
  expect(Object.keys(errors)).toEqual(['root']);
});

test('a second submit is ignored while the first runs', async () => {
  const onSubmit = jest.fn(() => new Promise(() => undefined));
  const form = renderForm(onSubmit);
  await act(async () => form.current.submit());
  await act(async () => form.current.submit());
  expect(onSubmit).toHaveBeenCalledTimes(1);
});
