import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faSquarePollHorizontal } from '@fortawesome/free-solid-svg-icons/faSquarePollHorizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { usePollTimeLeft } from '../../../hooks/time/usePollTimeLeft';
import type { PollSummary } from '../../../services/api/generatedApi';
import { PINNED_TILE_SIZE, PinnedText } from './PinnedText';

interface PinnedPollProps {
  poll: PollSummary;
  title: string;
  onOpen: () => void;
}

export function PinnedPoll({ poll, title, onOpen }: PinnedPollProps): ReactElement {
  const { t } = useTranslation('plan');
  return (
    <>
      <PinnedText
        tile={<IconTile icon={faSquarePollHorizontal} hue="blue" size={PINNED_TILE_SIZE} />}
        title={title}
        subtitle={usePollTimeLeft(poll.closesAt)}
        onPress={onOpen}
      />
      <Button
        label={t(poll.hasOwnVote ? 'poll.done' : 'poll.action')}
        icon={poll.hasOwnVote ? faCheck : undefined}
        variant={poll.hasOwnVote ? 'text' : 'primary'}
        size="small"
        onPress={onOpen}
      />
    </>
  );
}
