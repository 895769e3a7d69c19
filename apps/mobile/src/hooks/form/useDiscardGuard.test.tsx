import { CommonActions, useNavigation } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { Button } from '../../components/Button';
import { i18n } from '../../i18n/i18n';
import { navigationRef } from '../../navigation/navigationRef';
import { useDiscardGuard } from './useDiscardGuard';

jest.useFakeTimers();

const SAVE_DURATION_MS = 5000;

function DirtyForm() {
  const navigation = useNavigation();
  const leaveScreen = useDiscardGuard(true);
  const saveForm = () => setTimeout(() => leaveScreen(navigation.goBack), SAVE_DURATION_MS);
  return <Button label="Save" onPress={saveForm} />;
}

const advanceTime = (durationMs = 1000) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getRouteName = () => navigationRef.getCurrentRoute()?.name;
const queryConfirmation = () => screen.queryByText(i18n.t('discardTitle'));

async function dispatchAction(action: CommonActions.Action) {
  act(() => navigationRef.dispatch(action));
  await advanceTime();
}

beforeEach(async () => {
  renderWithProviders(<></>, { otherScreens: { Detail: () => null, Form: DirtyForm } });
  await dispatchAction(CommonActions.navigate('Detail'));
  await dispatchAction(CommonActions.navigate('Form'));
});

test('a save leaves the form without a confirmation', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime(SAVE_DURATION_MS);

  expect(getRouteName()).toBe('Detail');
});

test('a save that ends after the user has left closes no other screen', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await dispatchAction(CommonActions.goBack());
  fireEvent.press(screen.getByRole('button', { name: i18n.t('discard') }));
  await advanceTime(SAVE_DURATION_MS);

  expect(getRouteName()).toBe('Detail');
});

test('the confirmation closes when its screen is removed by force', async () => {
  await dispatchAction(CommonActions.goBack());
  expect(queryConfirmation()).not.toBeNull();

  await dispatchAction(CommonActions.reset({ routes: [{ name: 'Test' }] }));

  expect(queryConfirmation()).toBeNull();
});
