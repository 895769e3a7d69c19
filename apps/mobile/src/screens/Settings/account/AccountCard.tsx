import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import type { AccountResponse } from '../../../services/api/generatedApi';
import { EmailRow } from './EmailRow';
import { ExportRow } from './ExportRow';
import { OtherDevicesRow } from './OtherDevicesRow';
import { PasswordRow } from './PasswordRow';
import { PendingEmailAlert } from './PendingEmailAlert';

export function AccountCard({ user }: { user: AccountResponse }): ReactElement {
  return (
    <Card isPadded={false}>
      <EmailRow pendingEmail={user.pendingEmail} />
      {user.pendingEmail && <PendingEmailAlert email={user.pendingEmail} />}
      <PasswordRow />
      <OtherDevicesRow />
      <ExportRow />
    </Card>
  );
}
