import axios from 'axios';
import type { ReactElement } from 'react';

import { SESSION_KEY, serializeSession } from '../browser/storageEntries';
import { ActionRow, Section } from './fields';
import type { Overview } from './overview';
import { useAction } from './useAction';

interface LoginResponse {
  accessToken: string;
  user: { id: string };
}

interface LoginSectionProps {
  apiUrl: string;
  overview: Overview;
}

export function LoginSection({ apiUrl, overview }: LoginSectionProps): ReactElement {
  const { logins, password, inboxUrl } = overview;
  const { errorMessage, runAction } = useAction();

  async function signIn(email: string): Promise<void> {
    const { data } = await axios.post<LoginResponse>(`${apiUrl}/auth/login`, { email, password });
    sessionStorage.clear();
    sessionStorage.setItem(
      SESSION_KEY,
      serializeSession({ accessToken: data.accessToken, userId: data.user.id }),
    );
    location.reload();
  }

  return (
    <Section title="Test logins">
      <p>
        The password is <strong>{password}</strong>. Each tab is its own device:{' '}
        <a href="/" target="_blank" rel="noreferrer">
          open another
        </a>
        . Mail arrives in the{' '}
        <a href={inboxUrl} target="_blank" rel="noreferrer">
          inbox
        </a>
        .
      </p>
      {logins.map(({ email, displayName, description }) => (
        <ActionRow
          key={email}
          title={`${displayName} · ${email}`}
          detail={description}
          actions={{ 'Sign in': () => runAction(() => signIn(email)) }}
        />
      ))}
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <ActionRow
        title="New device"
        detail="Erases this tab's session, cache and settings"
        actions={{ Reset: resetDevice }}
      />
    </Section>
  );
}

function resetDevice(): void {
  sessionStorage.clear();
  location.reload();
}
