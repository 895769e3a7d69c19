import axios from 'axios';
import { useCallback, useEffect, useState, type ReactElement } from 'react';

import type { BrowserDeviceControls } from '../browser/createBrowserDevice';
import { DeviceSections } from './DeviceSections';
import { ActionRow, CopyRow, Section } from './fields';
import { LoginSection } from './LoginSection';
import type { Overview } from './overview';
import { useAction } from './useAction';

interface DevelopmentPanelProps {
  apiUrl: string;
  controls: BrowserDeviceControls;
}

export function DevelopmentPanel({ apiUrl, controls }: DevelopmentPanelProps): ReactElement {
  const [overview, setOverview] = useState<Overview | null>(null);
  const { errorMessage, runAction } = useAction();
  const loadOverview = useCallback(
    () => runAction(async () => setOverview((await axios.get(`${apiUrl}/dev/overview`)).data)),
    [apiUrl, runAction],
  );
  useEffect(loadOverview, [loadOverview]);

  return (
    <>
      {errorMessage && (
        <Section title="The API did not respond">
          <ActionRow title={apiUrl} detail={errorMessage} actions={{ Retry: loadOverview }} />
        </Section>
      )}
      {overview && (
        <>
          <LoginSection apiUrl={apiUrl} overview={overview} />
          <Section title="Invite codes">
            <p>Open follows the invite link. Scan holds its QR code in front of the camera.</p>
            {overview.invites.map(({ groupName, code }) => {
              const inviteUrl = `forkroll://join/${code}`;
              const actions = {
                Open: () => controls.openDeepLink(inviteUrl),
                Scan: () => controls.setState({ qrText: inviteUrl }),
              };
              return <ActionRow key={code} title={groupName} detail={code} actions={actions} />;
            })}
            <ActionRow
              title="Current codes"
              detail="After creating a group or making a new code"
              actions={{ Refresh: loadOverview }}
            />
          </Section>
          <Section title="Sample map links">
            <p>Paste one into Add restaurant or a chat, or share it as another app would.</p>
            {overview.sampleLinks.map(({ title, text }) => (
              <CopyRow
                key={title}
                title={title}
                text={text}
                actions={{ Share: () => controls.shareIntoApp(text) }}
              />
            ))}
          </Section>
        </>
      )}
      <DeviceSections controls={controls} />
    </>
  );
}
