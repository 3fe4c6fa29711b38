import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { PasswordField } from '../../../components/form/PasswordField';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useAppForm } from '../../../components/form/useAppForm';
import { Screen } from '../../../components/Screen';
import { StepIndicator } from '../../../components/StepIndicator';
import { useBackInterception } from '../../../components/useBackInterception';
import { getProblem } from '../../../services/api/failure';
import { type PhotoFormField, useCreateRequestMutation } from '../../../services/api/generated';
import { draftDeleted } from '../../../store/draftsSlice';
import { useAppDispatch } from '../../../store/hooks';
import { PERIOD_REVIEW_DRAFT_KEY } from '../../retirement/periodReviewDraft';
import { AnswersCard } from '../AnswersCard';
import { PeriodReviewSummary } from '../PeriodReview';
import { DraftPhoto } from '../photos/DraftPhoto';
import { PhotoGrid } from '../photos/PhotoGrid';
import type { PhotoUploader } from '../photos/photoUploader';
import { usePhotoSubmission } from '../photos/usePhotoSubmission';
import { AppealedRequestCard } from './AppealedRequest';
import type { StepProps } from './FormStep';
import { getPhotoFields, parseAnswers } from './formValues';
import { RefusalAction } from './RefusalAction';
import { showSubmittedRequest } from './showSubmittedRequest';

export function ReviewStep(props: StepProps & { onEdit: () => void }) {
  const { service, params, form, draft, uploader, onEdit } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  // Its own form, so that the draft never holds it.
  const passwordForm = useAppForm({ password: '' });
  const [createRequest] = useCreateRequestMutation();
  const { submission, submitForm } = usePhotoSubmission(uploader);
  const problem = getProblem(submission.error);
  const { answers: typedAnswers, contactPreference, appealedRequestId } = form.getValues();
  const answers = parseAnswers(service, typedAnswers);

  useBackInterception(true, () => {
    if (!submission.isLoading) onEdit();
  });

  const hasRefusedAnswer = problem?.fieldErrors?.some(({ field }) => field.startsWith('answers.'));
  useEffect(() => {
    if (hasRefusedAnswer) onEdit();
  }, [hasRefusedAnswer, onEdit]);

  const submitRequest = passwordForm.handleSubmit(async ({ password }) => {
    const request = await submitForm((photos) =>
      createRequest({
        'Idempotency-Key': draft.idempotencyKey,
        requestSubmission: {
          serviceTypeId: service.id,
          answers: Object.fromEntries(answers.map(({ key, value }) => [key, value])),
          photos,
          contactPreference,
          appealedRequestId: appealedRequestId || undefined,
          periodReview: params.periodReview,
          password: password || undefined,
        },
      }).unwrap(),
    );
    if (!request) return;
    draft.deleteDraft();
    if (params.periodReview) dispatch(draftDeleted(PERIOD_REVIEW_DRAFT_KEY));
    navigation.dispatch(showSubmittedRequest(request.id));
  });

  return (
    <Screen
      title={service.name}
      subtitle={params.periodReview ? undefined : t('requests.review.subtitle')}
      headerContent={
        params.periodReview && (
          <StepIndicator stepNumber={4} stepCount={4} name={t('requests.review.stepName')} />
        )
      }
      footer={
        <>
          <SubmitButton
            icon="send"
            label={t('requests.review.submit')}
            mutation={submission}
            form={form}
            onPress={submitRequest}
          />
          {problem && <RefusalAction problem={problem} serviceCode={service.code} />}
        </>
      }
    >
      {appealedRequestId !== '' && <AppealedRequestCard requestId={appealedRequestId} />}
      {params.periodReview && <PeriodReviewSummary review={params.periodReview} />}
      <AnswersCard answers={answers} contactPreference={contactPreference}>
        <Button
          variant="outlined"
          icon="edit"
          label={t('requests.review.edit')}
          isDisabled={submission.isLoading}
          onPress={onEdit}
        />
      </AnswersCard>
      {getPhotoFields(service).map((field) => (
        <ReviewedPhotos key={field.key} field={field} uploader={uploader} />
      ))}
      {service.requiresPassword && (
        <Card title={t('requests.review.passwordTitle')}>
          <PasswordField
            form={passwordForm}
            name="password"
            label={t('requests.review.passwordLabel')}
            hint={t('requests.review.passwordHint')}
          />
        </Card>
      )}
    </Screen>
  );
}

function ReviewedPhotos({ field, uploader }: { field: PhotoFormField; uploader: PhotoUploader }) {
  const { t } = useTranslation();
  const photoIds = uploader.form.getValues('photos')[field.key] ?? [];
  if (photoIds.length === 0) {
    return null;
  }
  return (
    <Card title={field.label}>
      <PhotoGrid>
        {photoIds.map((photoId, index) => (
          <DraftPhoto
            key={photoId}
            uploader={uploader}
            photoId={photoId}
            name={t('requests.photos.name', { label: field.label, number: index + 1 })}
          />
        ))}
      </PhotoGrid>
    </Card>
  );
}
