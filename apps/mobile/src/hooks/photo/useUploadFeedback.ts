import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/ToastProvider';
import { attemptUploads, type UploadFailure } from '../../services/photos/galleryUploads';
import { useAppStore } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';
import { useErrorMessage } from '../request/useErrorMessage';

type ReportUploads = (attempt: Promise<UploadFailure[]>, photoCount: number) => void;

/** Returns a function that shows the outcome of gallery uploads, with Retry for the failed ones. */
export function useUploadFeedback(): ReportUploads {
  const { t } = useTranslation(['photos', 'common']);
  const store = useAppStore();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  return function reportUploads(attempt, photoCount) {
    const userId = selectUserId(store.getState());
    void attempt.then((failures) => {
      if (selectUserId(store.getState()) !== userId) return;
      if (!failures[0]) return showToast({ message: t('added', { count: photoCount }) });
      const uploads = failures.map(({ upload }) => upload);
      const cause = getErrorMessage(failures[0].error);
      const onPress = (): void =>
        reportUploads(store.dispatch(attemptUploads(uploads)), uploads.length);
      showToast({
        message: t('addFailed', { count: uploads.length, cause }),
        tone: 'error',
        action: { label: t('common:retry'), onPress },
      });
    });
  };
}
