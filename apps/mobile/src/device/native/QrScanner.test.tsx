import { render } from '@testing-library/react-native';
import { encodeQR } from 'qr';
import { Platform } from 'react-native';
import { Camera, useObjectOutput } from 'react-native-vision-camera';

import { QrScanner } from './QrScanner';

jest.mock('react-native-vision-camera', () => {
  const { Component } = jest.requireActual('react');
  class Camera extends Component {
    render() {
      return null;
    }
  }
  Camera.prototype.takeSnapshot = jest.fn();
  return {
    ...jest.requireActual('react-native-vision-camera/src/isScannedObject'),
    Camera,
    useObjectOutput: jest.fn(),
  };
});

const INVITE_LINK = 'forkroll://join/ABCD2345';
const onScan = jest.fn();

function createSnapshot(text) {
  const rows = text ? encodeQR(text, 'raw', { scale: 4, border: 4 }) : [[false]];
  const pixels = rows.flat().flatMap((isDark) => (isDark ? [0, 0, 0, 255] : [255, 255, 255, 255]));
  const size = { width: rows.length, height: rows.length };
  const image = {
    ...size,
    resizeAsync: async () => image,
    toRawPixelDataAsync: async () => ({ ...size, buffer: Uint8Array.from(pixels).buffer }),
    dispose: jest.fn(),
  };
  return image;
}

/** Shows the camera one frame, with a code that holds `text` or with none. */
async function showFrame(text) {
  if (Platform.OS === 'ios') {
    useObjectOutput.mock.lastCall[0].onObjectsScanned([{ value: text }]);
  } else {
    Camera.prototype.takeSnapshot.mockResolvedValue(createSnapshot(text));
    await jest.advanceTimersToNextTimerAsync();
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  onScan.mockClear();
});

test('reports the text of a code after a frame without one', async () => {
  render(<QrScanner isActive onScan={onScan} onError={jest.fn()} />);

  await showFrame(undefined);
  await showFrame(INVITE_LINK);

  expect(onScan.mock.calls).toEqual([[INVITE_LINK]]);
});

test('an inactive scanner takes no snapshot', async () => {
  Camera.prototype.takeSnapshot.mockClear();
  render(<QrScanner isActive={false} onScan={onScan} onError={jest.fn()} />);

  await jest.advanceTimersByTimeAsync(1000);

  expect(Camera.prototype.takeSnapshot).not.toHaveBeenCalled();
});
