import {
  createNavigationContainerRef,
  NavigationContainer,
  useRoute,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Provider } from 'react-redux';

import { createTestStore } from '../../../dev/testing/createTestStore';
import { signedOut } from '../../store/sessionSlice';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { Button } from '../Button';
import { TextField } from '../form/TextField';
import { Text } from '../Text';
import { ActionSheet } from './ActionSheet';
import { DialogProvider, useConfirm } from './DialogProvider';
import { OverlayHost } from './OverlayHost';
import { Sheet } from './Sheet';
import { ToastProvider, useToast } from './ToastProvider';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();

function renderScreen(element) {
  const { store } = createTestStore();
  render(
    <Provider store={store}>
      <ThemeProvider appearance="light">
        <NavigationContainer ref={navigationRef}>
          <OverlayHost>
            <ToastProvider>
              <DialogProvider>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="First">{() => element}</Stack.Screen>
                  <Stack.Screen name="Second">{() => null}</Stack.Screen>
                </Stack.Navigator>
              </DialogProvider>
            </ToastProvider>
          </OverlayHost>
        </NavigationContainer>
      </ThemeProvider>
    </Provider>,
  );
  return store;
}

function SheetOpener({ name = 'Invite', children = null }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Button label={`Open ${name}`} onPress={() => setIsVisible(true)} />
      <Sheet isVisible={isVisible} onClose={() => setIsVisible(false)} title={name}>
        {children}
      </Sheet>
    </>
  );
}

function ConfirmButton({ onResult }) {
  const confirm = useConfirm();
  return (
    <Button
      label="Ask"
      onPress={() => confirm({ title: 'Leave?', confirmLabel: 'Leave' }).then(onResult)}
    />
  );
}

function ToastButton({ action = undefined }) {
  const showToast = useToast();
  return <Button label="Notify" onPress={() => showToast({ message: 'Saved', action })} />;
}

async function pressButtons(...names) {
  for (const name of names) {
    const button = await screen.findByRole('button', { name });
    await act(async () => void fireEvent.press(button));
  }
}

describe('Sheet', () => {
  test('hides the screen behind it from screen readers', async () => {
    renderScreen(<SheetOpener />);

    await pressButtons('Open Invite');

    expect(screen.queryByRole('button', { name: 'Open Invite' })).toBeNull();
  });

  test('unmounts its content after a backdrop press', async () => {
    renderScreen(<SheetOpener />);

    await pressButtons('Open Invite', 'Dismiss');
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.queryByText('Invite', { includeHiddenElements: true })).toBeNull();
  });

  test('gives its content the route of its screen', async () => {
    function RouteName() {
      return <Text>{useRoute().name}</Text>;
    }
    renderScreen(
      <SheetOpener>
        <RouteName />
      </SheetOpener>,
    );

    await pressButtons('Open Invite');

    expect(screen.getByText('First')).toBeOnTheScreen();
  });

  test('closes when another screen opens', async () => {
    renderScreen(<SheetOpener />);
    await pressButtons('Open Invite');

    act(() => navigationRef.navigate('Second'));

    expect(screen.queryByText('Invite')).toBeNull();
  });

  test('never renders stale text into a field whose state is outside it', async () => {
    const renderedValues = [];
    function RenameSheet() {
      const [name, setName] = useState('');
      return (
        <SheetOpener>
          <Profiler
            id="field"
            onRender={() => renderedValues.push(screen.queryByLabelText('Name')?.props.value)}
          >
            <TextField label="Name" value={name} onChangeText={setName} />
          </Profiler>
        </SheetOpener>
      );
    }
    renderScreen(<RenameSheet />);
    await pressButtons('Open Invite');
    renderedValues.length = 0;

    fireEvent.changeText(screen.getByLabelText('Name'), 'ら');

    expect(new Set(renderedValues)).toEqual(new Set(['ら']));
  });

  test('returns to the outer sheet when a nested one closes', async () => {
    renderScreen(
      <SheetOpener>
        <SheetOpener name="City" />
      </SheetOpener>,
    );

    await pressButtons('Open Invite', 'Open City', 'Dismiss');

    expect(screen.getByRole('heading')).toHaveTextContent('Invite');
  });

  test('closes on the Android back action', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    renderScreen(<SheetOpener />);
    await pressButtons('Open Invite');
    const [, handleBack] = addListener.mock.lastCall;

    act(() => void handleBack());

    expect(screen.queryByText('Invite')).toBeNull();
  });
});

test('ActionSheet closes before it runs the chosen action', async () => {
  const calls = [];
  renderScreen(
    <ActionSheet
      isVisible
      title="Place"
      onClose={() => calls.push('close')}
      actions={[{ label: 'Edit', onPress: () => calls.push('edit') }]}
    />,
  );

  await pressButtons('Edit');

  expect(calls).toEqual(['close', 'edit']);
});

test.each([
  ['Leave', true],
  ['Cancel', false],
  ['Dismiss', false],
])('useConfirm inside a sheet resolves %s to %s', async (buttonName, expected) => {
  const onResult = jest.fn();
  renderScreen(
    <SheetOpener>
      <ConfirmButton onResult={onResult} />
    </SheetOpener>,
  );

  await pressButtons('Open Invite', 'Ask', buttonName);

  expect(onResult.mock.calls).toEqual([[expected]]);
});

describe('useToast', () => {
  test('shows the message for three seconds', async () => {
    renderScreen(<ToastButton />);
    await pressButtons('Notify');
    expect(screen.getByRole('status')).toHaveTextContent('Saved');

    await act(() => jest.advanceTimersByTimeAsync(3000));

    expect(screen.queryByRole('status')).toBeNull();
  });

  test('hides the message on sign-out', async () => {
    const store = renderScreen(<ToastButton />);
    await pressButtons('Notify');

    await act(async () => void store.dispatch(signedOut('requested')));

    expect(screen.queryByRole('status')).toBeNull();
  });

  function getTopLayerText() {
    return screen.getAllByText(/^(Saved|Invite)$/).at(-1);
  }

  test('stays under a sheet that opens later', async () => {
    renderScreen(
      <>
        <ToastButton />
        <SheetOpener />
      </>,
    );

    await pressButtons('Notify', 'Open Invite');

    expect(getTopLayerText()).toHaveTextContent('Invite');
  });

  test('moves above the sheet when it is replaced', async () => {
    renderScreen(
      <>
        <ToastButton />
        <SheetOpener>
          <ToastButton />
        </SheetOpener>
      </>,
    );

    await pressButtons('Notify', 'Open Invite', 'Notify');

    expect(getTopLayerText()).toHaveTextContent('Saved');
  });

  test('offers its action above an open sheet', async () => {
    const onPress = jest.fn();
    renderScreen(
      <SheetOpener>
        <ToastButton action={{ label: 'Undo', onPress }} />
      </SheetOpener>,
    );

    await pressButtons('Open Invite', 'Notify', 'Undo');

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
