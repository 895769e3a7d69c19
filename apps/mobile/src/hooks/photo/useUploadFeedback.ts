import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/ToastProvider';
import { attemptUploads, type UploadFailure } from '../../services/photos/galleryUploads';
import { useAppStore } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';
import { useErrorToast } from '../request/useErrorToast';

type ReportUploads = (attempt: Promise<UploadFailure[]>, photoCount: number) => void;

/** Returns a function that shows the outcome of gallery uploads, with Retry for the failed ones. */
export function useUploadFeedback(): ReportUploads {
  const { t } = useTranslation('photos');
  const store = useAppStore();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  return function reportUploads(attempt, photoCount) {
    const userId = selectUserId(store.getState());
    void attempt.then((failures) => {
      if (selectUserId(store.getState()) !== userId) return;
      if (!failures[0]) return showToast({ message: t('added', { count: photoCount }) });
      const uploads = failures.map(({ upload }) => upload);
      showErrorToast(failures[0].error, () =>
        reportUploads(store.dispatch(attemptUploads(uploads)), uploads.length),
      );
    });
  };
}
