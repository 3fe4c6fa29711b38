import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DraftOffer } from '../../../components/form/DraftOffer';
import { LeaveGuard } from '../../../components/form/LeaveGuard';
import type { FormDraft } from '../../../components/form/useFormDraft';
import { Screen } from '../../../components/Screen';
import { StepIndicator } from '../../../components/StepIndicator';
import type { ServiceTypeView } from '../../../services/api/generated';
import { handlePhotoFormSubmit } from '../photos/handlePhotoFormSubmit';
import { PhotoField } from '../photos/PhotoField';
import type { PhotoUploader } from '../photos/photoUploader';
import { AnswerField } from './AnswerField';
import { AppealedRequestCard, AppealedRequestField } from './AppealedRequest';
import { ContactCard } from './ContactCard';
import { NeededItemsCard, OpenRequestWarning } from './FormIntroduction';
import {
  getAnswerFields,
  getPhotoFields,
  type RequestFormParams,
  type RequestFormValues,
} from './formValues';

export interface StepProps {
  service: ServiceTypeView;
  params: RequestFormParams;
  form: UseFormReturn<RequestFormValues>;
  draft: FormDraft;
  uploader: PhotoUploader;
}

export function FormStep(props: StepProps & { onReview: () => void }) {
  const { service, params, form, draft, uploader, onReview } = props;
  const { t } = useTranslation();
  const answerFields = getAnswerFields(service);
  const openReview = handlePhotoFormSubmit(form, onReview);

  return (
    <Screen
      title={service.name}
      subtitle={
        params.periodReview
          ? undefined
          : t('requests.form.duration', { count: service.estimatedMinutes })
      }
      headerContent={
        params.periodReview && (
          <StepIndicator stepNumber={3} stepCount={4} name={t('requests.form.stepName')} />
        )
      }
      footer={<Button label={t('requests.form.review')} onPress={openReview} />}
    >
      <OpenRequestWarning service={service} />
      <NeededItemsCard items={service.neededItems} />
      {service.requiresAppealedRequest &&
        (params.appealedRequestId ? (
          <AppealedRequestCard requestId={params.appealedRequestId} />
        ) : (
          <AppealedRequestField form={form} />
        ))}
      {answerFields.length > 0 && (
        <Card title={service.formTitle ?? undefined}>
          {answerFields.map((field, index) => (
            <AnswerField
              key={field.key}
              form={form}
              field={field}
              nextField={answerFields[index + 1]}
            />
          ))}
        </Card>
      )}
      {getPhotoFields(service).map(({ key, label, hint, required }) => (
        <PhotoField
          key={key}
          uploader={uploader}
          fieldKey={key}
          label={label}
          hint={hint ?? undefined}
          isOptional={!required}
        />
      ))}
      <ContactCard form={form} />
      <DraftOffer draft={draft} />
      <LeaveGuard form={form} draft={draft} />
    </Screen>
  );
}
