import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { type ReactElement, useState } from 'react';

import { IconButton } from '../IconButton';
import { ActionSheet, type SheetAction } from './ActionSheet';

interface MenuButtonProps {
  label: string;
  /** The sheet's title. Defaults to `label`. */
  title?: string;
  actions: readonly SheetAction[];
  isLoading?: boolean;
}

/** An ellipsis button that opens `actions`. */
export function MenuButton({
  label,
  title = label,
  actions,
  isLoading,
}: MenuButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="plain"
        icon={faEllipsis}
        label={label}
        isLoading={isLoading}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        actions={actions}
      />
    </>
  );
}
