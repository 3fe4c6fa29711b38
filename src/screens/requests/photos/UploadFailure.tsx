import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { describeProblem, getProblem } from '../../../services/api/failure';
import type { PhotoUploader } from './photoUploader';

/** Explains the first failed upload among `photoIds`. */
export function UploadFailure(props: { uploader: PhotoUploader; photoIds: string[] }) {
  const { t } = useTranslation();
  const { uploader, photoIds } = props;
  const state = useSyncExternalStore(uploader.subscribe, () =>
    photoIds.map((id) => uploader.getState(id)).find((upload) => upload?.status === 'failed'),
  );
  if (!state) {
    return null;
  }
  const problem = getProblem(state.error);
  const message = problem ? describeProblem(problem) : t('requests.photos.uploadFailed');
  return <Notice tone="danger" icon="cloud-off" message={message} />;
}
