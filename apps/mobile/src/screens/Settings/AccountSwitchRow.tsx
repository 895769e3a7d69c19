import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactElement } from 'react';

import { SettingsRow } from '../../components/SettingsRow';
import { useServerSwitch } from '../../hooks/request/useServerSwitch';
import { useUpdateAccountMutation } from '../../services/api/accountApi';
import type { AccountResponse } from '../../services/api/generatedApi';
import type { Hue } from '../../theme/colors';

type SwitchField = {
  [Field in keyof AccountResponse]: AccountResponse[Field] extends boolean ? Field : never;
}[keyof AccountResponse];

interface AccountSwitchRowProps {
  user: AccountResponse;
  field: SwitchField;
  label: string;
  description?: string;
  icon: IconDefinition;
  hue: Hue;
}

export function AccountSwitchRow({
  user,
  field,
  ...rowProps
}: AccountSwitchRowProps): ReactElement {
  const [updateAccount] = useUpdateAccountMutation();
  const control = useServerSwitch(user[field], (isOn) =>
    updateAccount({ updateAccountRequest: { [field]: isOn } }).unwrap(),
  );
  return <SettingsRow {...rowProps} {...control} />;
}
