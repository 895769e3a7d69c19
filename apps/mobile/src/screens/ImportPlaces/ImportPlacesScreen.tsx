import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { GroupLoader } from '../../components/group/GroupLoader';
import { useDiscardGuard } from '../../hooks/form/useDiscardGuard';
import type { RootScreenProps } from '../../navigation/types';
import type { GroupResponse } from '../../services/api/generatedApi';
import { ImportReview } from './ImportReview';
import { ImportSource } from './ImportSource';
import { TakeoutGuide } from './TakeoutGuide';
import { useImportPreview } from './useImportPreview';

export function ImportPlacesScreen({ route }: RootScreenProps<'ImportPlaces'>): ReactElement {
  const { groupId, isGuideVisible = false } = route.params;
  return (
    <GroupLoader groupId={groupId}>
      {(group) => <ImportSteps group={group} startsWithGuide={isGuideVisible} />}
    </GroupLoader>
  );
}

interface ImportStepsProps {
  group: GroupResponse;
  startsWithGuide: boolean;
}

function ImportSteps({ group, startsWithGuide }: ImportStepsProps): ReactElement {
  const navigation = useNavigation();
  const previewer = useImportPreview(group.id);
  const [text, setText] = useState('');
  const [isGuideVisible, setIsGuideVisible] = useState(startsWithGuide);
  const { state } = previewer;
  const leaveScreen = useDiscardGuard(text.trim() !== '' || state.status === 'read');

  return (
    <>
      {state.status === 'read' ? (
        <ImportReview
          group={group}
          preview={state.preview}
          onBack={previewer.reset}
          onShowGuide={() => setIsGuideVisible(true)}
          onSaved={() => leaveScreen(navigation.goBack)}
        />
      ) : (
        <ImportSource
          previewer={previewer}
          text={text}
          onChangeText={setText}
          onShowGuide={() => setIsGuideVisible(true)}
        />
      )}
      <TakeoutGuide isVisible={isGuideVisible} onClose={() => setIsGuideVisible(false)} />
    </>
  );
}
