import { useNavigation } from '@react-navigation/native';

import { useCreateRequestMutation } from '../../../services/api/generated';
import { draftDeleted } from '../../../store/draftsSlice';
import { useAppDispatch } from '../../../store/hooks';
import { PERIOD_REVIEW_DRAFT_KEY } from '../../retirement/periodReviewDraft';
import { usePhotoSubmission } from '../photos/usePhotoSubmission';
import { parseAnswers } from './formValues';
import { hasUnsentEdits } from './hasUnsentEdits';
import type { StepProps } from './RequestStepScreen';
import { showSubmittedRequest } from './showSubmittedRequest';

/** `submitRequest` sends the form, deletes its drafts and opens the new request. */
export function useRequestSubmission({ service, params, form, draft, uploader }: StepProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [createRequest] = useCreateRequestMutation();
  const { submission, submitForm } = usePhotoSubmission(uploader);

  const sendRequest = async (photos: Record<string, string[]>, password: string) => {
    const { answers, contactPreference, appealedRequestId } = form.getValues();
    const requestSubmission = {
      serviceTypeId: service.id,
      answers: Object.fromEntries(
        parseAnswers(service, answers).map(({ key, value }) => [key, value]),
      ),
      photos,
      contactPreference,
      appealedRequestId: appealedRequestId || undefined,
      periodReview: params.periodReview,
      password: password || undefined,
    };
    const request = await createRequest({
      'Idempotency-Key': draft.idempotencyKey,
      requestSubmission,
    }).unwrap();
    return { request, hasUnsentEdits: hasUnsentEdits(requestSubmission, request) };
  };

  const submitRequest = async (password: string) => {
    const result = await submitForm((photos) => sendRequest(photos, password));
    if (!result) return;
    draft.deleteDraft();
    if (params.periodReview) dispatch(draftDeleted(PERIOD_REVIEW_DRAFT_KEY));
    navigation.dispatch(showSubmittedRequest(result));
  };

  return { submission, submitRequest };
}
