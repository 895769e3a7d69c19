import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { i18n } from '../../i18n/i18n';
import { FormSheet } from './FormSheet';
import { FormTextField } from './FormTextField';

jest.useFakeTimers();

function NameSheet({ onClose }) {
  const { control } = useForm({ defaultValues: { name: '' } });
  return (
    <FormSheet isVisible title="Rename" control={control} onSubmit={jest.fn()} onClose={onClose}>
      <FormTextField control={control} name="name" label="Name" />
    </FormSheet>
  );
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

test('an unchanged form closes without a question', async () => {
  const onClose = jest.fn();
  renderWithProviders(<NameSheet onClose={onClose} />);

  await pressButton(i18n.t('dismiss'));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('an edited form closes only after the user agrees to discard it', async () => {
  const onClose = jest.fn();
  renderWithProviders(<NameSheet onClose={onClose} />);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Ramen Club'));

  await pressButton(i18n.t('dismiss'));
  expect(onClose).not.toHaveBeenCalled();

  await pressButton(i18n.t('discard'));
  expect(onClose).toHaveBeenCalledTimes(1);
});
