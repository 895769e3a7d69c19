import type { Device } from '../../src/device/types';
import { createFakeDevice, type FakeDeviceControls } from '../fakes/createFakeDevice';
import { createFormData } from './createFormData';
import { getSamplePhoto } from './getSamplePhoto';
import { decodeQrImage, loadPhoto, resizePhoto } from './images';
import { DEVICE_STATE_KEY } from './storageEntries';
import { tabStorage } from './tabStorage';

export interface BrowserDeviceControls extends FakeDeviceControls {
  /** Puts an image in front of the scanner. Resolves to the decoded text. */
  showQrImage(uri: string): Promise<string>;
  /** Selects the image that the camera and the gallery return. */
  choosePhoto(uri: string): Promise<void>;
}

declare global {
  interface Window {
    fakeDevice: BrowserDeviceControls;
  }
}

export function createBrowserDevice(): { device: Device; controls: BrowserDeviceControls } {
  const storedState = JSON.parse(sessionStorage.getItem(DEVICE_STATE_KEY) ?? '{}');
  const { device, controls } = createFakeDevice(storedState, {
    storage: tabStorage,
    // A browser cannot set handshake headers, so the token travels as a subprotocol.
    createSocket: (url, accessToken) => new WebSocket(url, ['bearer', accessToken]),
    getSamplePhoto,
    resizePhoto,
    createFormData,
  });

  function saveState(): void {
    // A file's URI is too large for sessionStorage, or invalid after a reload.
    const state = { ...controls.getState(), chosenPhoto: null, chosenFile: null };
    sessionStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state));
  }
  saveState();
  controls.subscribe(saveState);

  return {
    device,
    controls: {
      ...controls,
      showQrImage: async (uri) => {
        const qrText = await decodeQrImage(uri);
        controls.setState({ qrText });
        return qrText;
      },
      choosePhoto: async (uri) => controls.setState({ chosenPhoto: await loadPhoto(uri) }),
    },
  };
}
