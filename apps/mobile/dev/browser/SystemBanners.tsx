import { useEffect, useState, type ReactElement } from 'react';

import type { FakeDeviceControls } from '../fakes/createFakeDevice';
import type { FakeDeviceState } from '../fakes/fakeDeviceState';

const BANNER_DURATION_MS = 6000;

interface Banner {
  title: string;
  body: string;
  notificationId?: string;
}

/** Shows what the phone's system would: notifications, another app opening, the share sheet. */
export function SystemBanners({ controls }: { controls: FakeDeviceControls }): ReactElement | null {
  const [banner, setBanner] = useState<Banner | null>(null);

  useEffect(
    () =>
      controls.subscribe((previousState) => {
        const state = controls.getState();
        if (!state.areBannersVisible) return;
        setBanner(
          (current) => findNewBanner(previousState, state) ?? discardIfCancelled(current, state),
        );
      }),
    [controls],
  );

  useEffect(() => {
    if (!banner) return;
    const timer = setTimeout(() => setBanner(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  if (!banner) return null;

  const handleClick = (): void => {
    setBanner(null);
    if (banner.notificationId) controls.pressNotification(banner.notificationId);
  };
  return (
    <button type="button" data-testid="system-banner" onClick={handleClick}>
      <strong>{banner.title}</strong>
      <span>{banner.body}</span>
    </button>
  );
}

function findNewBanner(previousState: FakeDeviceState, state: FakeDeviceState): Banner | null {
  const notification = state.notifications.find(
    (item) => !previousState.notifications.includes(item),
  );
  if (notification) {
    return { title: notification.title, body: notification.body, notificationId: notification.id };
  }
  const openedUrl = state.openedUrls[previousState.openedUrls.length];
  if (openedUrl) return { title: 'Opened in another app', body: openedUrl };
  const sharedFile = state.sharedFiles[previousState.sharedFiles.length];
  if (sharedFile) return { title: 'Shared a file', body: sharedFile.name };
  const sharedText = state.sharedTexts[previousState.sharedTexts.length];
  return sharedText ? { title: 'Shared', body: sharedText } : null;
}

function discardIfCancelled(banner: Banner | null, state: FakeDeviceState): Banner | null {
  if (!banner?.notificationId) return banner;
  return state.notifications.some(({ id }) => id === banner.notificationId) ? banner : null;
}
