import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking } from 'react-native';
import Share from 'react-native-share';

import { share } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('expo-sharing', () => ({ clearSharedPayloads: jest.fn(), getSharedPayloads: jest.fn() }));

const LINK = 'https://maps.app.goo.gl/abc';
const listener = jest.fn();

function shareValues(...values) {
  getSharedPayloads.mockReturnValue(values.map((value) => ({ value })));
}

beforeEach(() => {
  listener.mockClear();
  clearSharedPayloads.mockImplementation(() => shareValues());
});

test('opens the share sheet without treating cancellation as a failure', async () => {
  await share.shareText('Join us');

  expect(Share.open).toHaveBeenCalledWith({ message: 'Join us', failOnCancel: false });
});

test('reports the share that launched the app once', () => {
  shareValues(LINK);

  share.subscribeToIncomingText(listener);
  share.subscribeToIncomingText(listener);

  expect(listener.mock.calls).toEqual([[LINK]]);
});

test('reports a share that arrives while the app runs', () => {
  shareValues();
  share.subscribeToIncomingText(listener);

  shareValues('Forno Piccolo', LINK);
  Linking.addEventListener.mock.lastCall[1]({ url: 'forkroll://expo-sharing' });

  expect(listener.mock.calls).toEqual([[`Forno Piccolo\n${LINK}`]]);
});

test('a link that the caption holds is not repeated', () => {
  shareValues(`Forno Piccolo ${LINK}`, LINK);

  share.subscribeToIncomingText(listener);

  expect(listener).toHaveBeenCalledWith(`Forno Piccolo ${LINK}`);
});
