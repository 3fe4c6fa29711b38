import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { PasswordField } from '../../../components/form/PasswordField';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useAppForm } from '../../../components/form/useAppForm';
import { useBackInterception } from '../../../components/useBackInterception';
import { getProblem } from '../../../services/api/failure';
import type { PhotoFormField } from '../../../services/api/generated';
import { AnswersCard } from '../AnswersCard';
import { PeriodReviewSummary } from '../PeriodReview';
import { DraftPhoto } from '../photos/DraftPhoto';
import { PhotoGrid } from '../photos/PhotoGrid';
import type { PhotoUploader } from '../photos/photoUploader';
import { AppealedRequestCard } from './AppealedRequest';
import { getPhotoFields, parseAnswers } from './formValues';
import { RefusalAction } from './RefusalAction';
import { RequestStepScreen, type StepProps } from './RequestStepScreen';
import { useRequestSubmission } from './useRequestSubmission';

/** The submit button appears where the form's button was, under the second tap of a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 700;

function useHasElapsed(durationMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);
  return hasElapsed;
}

export function ReviewStep(props: StepProps & { onEdit: () => void }) {
  const { service, params, form, uploader, onEdit } = props;
  const { t } = useTranslation();
  const canSubmit = useHasElapsed(DOUBLE_TAP_TIMEOUT_MS);
  // Its own form, so that the draft never holds it.
  const passwordForm = useAppForm({ password: '' });
  const { submission, submitRequest } = useRequestSubmission(props);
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

  return (
    <RequestStepScreen
      service={service}
      params={params}
      subtitle={t('requests.review.subtitle')}
      step="review"
      footer={
        <>
          <SubmitButton
            icon="send"
            label={t('requests.review.submit')}
            mutation={submission}
            form={form}
            isDisabled={!canSubmit}
            onPress={passwordForm.handleSubmit(({ password }) => submitRequest(password))}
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
    </RequestStepScreen>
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
