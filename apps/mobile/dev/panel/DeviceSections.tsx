import type { ReactElement } from 'react';

import type { BrowserDeviceControls } from '../browser/createBrowserDevice';
import type { PermissionKey } from '../fakes/createFakePermission';
import { SAMPLE_COORDINATES } from '../fakes/fakeDeviceState';
import { useFakeDeviceState } from '../fakes/fakeDeviceStore';
import {
  ActionRow,
  CheckboxField,
  CopyRow,
  FileField,
  Section,
  SelectField,
  TextField,
} from './fields';
import { useAction } from './useAction';

const PROMPT_RESULTS = ['granted', 'denied', 'blocked'] as const;
const PERMISSION_STATUSES = ['undetermined', ...PROMPT_RESULTS] as const;
const PERMISSION_LABELS: [PermissionKey, string][] = [
  ['locationPermission', 'Location'],
  ['cameraPermission', 'Camera'],
  ['notificationPermission', 'Notifications'],
  ['exactAlarmPermission', 'Exact alarms'],
];
const LOCATIONS = {
  'Shibuya, Tokyo': SAMPLE_COORDINATES.shibuya,
  "Jing'an, Shanghai": SAMPLE_COORDINATES.shanghai,
  'Brooklyn, New York': SAMPLE_COORDINATES.brooklyn,
  'Lookup fails': null,
};
const LOCATION_NAMES = Object.keys(LOCATIONS) as (keyof typeof LOCATIONS)[];

export function DeviceSections({ controls }: { controls: BrowserDeviceControls }): ReactElement {
  const state = useFakeDeviceState(controls);
  const { errorMessage, runAction } = useAction();
  const locationName = LOCATION_NAMES.find(
    (name) => LOCATIONS[name]?.lat === state.coordinate?.lat,
  );

  return (
    <>
      <Section title="Device">
        <CheckboxField
          label="Online"
          value={state.isOnline}
          onChange={(isOnline) => controls.setState({ isOnline })}
        />
        <SelectField
          label="Position"
          options={LOCATION_NAMES}
          value={locationName ?? 'Lookup fails'}
          onChange={(name) => controls.setState({ coordinate: LOCATIONS[name] })}
        />
        <CheckboxField
          label="Map available (restarts the app)"
          value={state.isMapAvailable}
          onChange={(isMapAvailable) => {
            controls.setState({ isMapAvailable });
            location.reload();
          }}
        />
        <ActionRow
          title="Restart"
          detail="A cold start that keeps the stored data"
          actions={{ Restart: () => location.reload() }}
        />
      </Section>
      <Section title="Permissions">
        {PERMISSION_LABELS.map(([key, label]) => (
          <SelectField
            key={key}
            label={label}
            options={PERMISSION_STATUSES}
            value={state[key]}
            onChange={(status) => controls.setState({ [key]: status })}
          />
        ))}
        <SelectField
          label="Answer to a prompt"
          options={PROMPT_RESULTS}
          value={state.permissionPromptResult}
          onChange={(permissionPromptResult) => controls.setState({ permissionPromptResult })}
        />
      </Section>
      <Section title="Camera and gallery">
        <FileField
          accept="image/*"
          label="QR image"
          onChange={({ uri }) => runAction(() => controls.showQrImage(uri))}
        />
        <TextField
          label="QR text"
          value={state.qrText ?? ''}
          onChange={(text) => controls.setState({ qrText: text || null })}
        />
        <FileField
          accept="image/*"
          label="Photo"
          onChange={({ uri }) => runAction(() => controls.choosePhoto(uri))}
        />
        <SelectField
          label="Photos to choose"
          value={String(state.chosenPhotoCount)}
          options={['1', '2', '3', '5', '10', '12']}
          onChange={(count) => controls.setState({ chosenPhotoCount: Number(count) })}
        />
        {errorMessage && <p role="alert">{errorMessage}</p>}
        <CheckboxField
          label="Camera available"
          value={state.isCameraAvailable}
          onChange={(isCameraAvailable) => controls.setState({ isCameraAvailable })}
        />
        <CheckboxField
          label="Cancel the gallery"
          value={state.isGalleryCancelled}
          onChange={(isGalleryCancelled) => controls.setState({ isGalleryCancelled })}
        />
      </Section>
      <Section title="Files">
        <FileField
          label="File to pick"
          onChange={(chosenFile) => controls.setState({ chosenFile })}
        />
        <CopyRow title="Shared file" text={state.sharedFiles.at(-1)?.text} />
      </Section>
      <Section title="Notifications and other apps">
        <p>
          Displayed notifications, scheduled reminders, and the last opened URL and shared text.
        </p>
        {state.notifications.map(({ id, title, body }) => (
          <ActionRow
            key={id}
            title={title}
            detail={body}
            actions={{ Open: () => controls.pressNotification(id) }}
          />
        ))}
        {state.reminders.map(({ id, title, body, timestamp }) => (
          <ActionRow
            key={id}
            title={`${new Date(timestamp).toLocaleString()}: ${title}`}
            detail={body}
            actions={{}}
          />
        ))}
        <CopyRow title="Opened URL" text={state.openedUrls.at(-1)} />
        <CopyRow title="Shared text" text={state.sharedTexts.at(-1)} />
      </Section>
    </>
  );
}
