import { useRef, useState } from 'react';

import type { MutationState } from '../../../components/form/SubmitButton';
import { getProblem } from '../../../services/api/failure';
import type { RequestDetail } from '../../../services/api/generated';
import { cacheRequest } from '../../../services/api/requests';
import { useAppDispatch } from '../../../store/hooks';
import type { PhotoUploader } from './photoUploader';

export interface SubmissionResult {
  request: RequestDetail;
  /** An earlier attempt had arrived, and the server ignored what the user changed afterwards. */
  hasUnsentEdits: boolean;
}

type SendForm = (uploadIdsByField: Record<string, string[]>) => Promise<SubmissionResult>;

async function sendWithUploads(uploader: PhotoUploader, sendForm: SendForm) {
  try {
    return await sendForm(await uploader.uploadAllPhotos());
  } catch (error) {
    if (getProblem(error)?.code !== 'upload_unavailable') throw error;
    // The server purges an upload after a day, and a draft may be older.
    uploader.clearUploadIds();
    return sendForm(await uploader.uploadAllPhotos());
  }
}

/** Sends a form once its photos have arrived. `submission` is SubmitButton's `mutation`. */
export function usePhotoSubmission(uploader: PhotoUploader) {
  const dispatch = useAppDispatch();
  const [submission, setSubmission] = useState<MutationState>({ isLoading: false });
  const isRunningRef = useRef(false);

  /** Returns undefined after a failure and for the second tap of a double tap. */
  const submitForm = async (sendForm: SendForm): Promise<SubmissionResult | undefined> => {
    if (isRunningRef.current) return undefined;
    isRunningRef.current = true;
    setSubmission({ isLoading: true });
    try {
      const result = await sendWithUploads(uploader, sendForm);
      dispatch(cacheRequest(result.request));
      return result;
    } catch (error) {
      isRunningRef.current = false;
      setSubmission({ isLoading: false, error });
      return undefined;
    }
  };

  return { submission, submitForm };
}
