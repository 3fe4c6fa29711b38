import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DraftOffer } from '../../../components/form/DraftOffer';
import { LeaveGuard } from '../../../components/form/LeaveGuard';
import { handlePhotoFormSubmit } from '../photos/handlePhotoFormSubmit';
import { PhotoField } from '../photos/PhotoField';
import { AnswerField } from './AnswerField';
import { AppealedRequestCard, AppealedRequestField } from './AppealedRequest';
import { ContactCard } from './ContactCard';
import { NeededItemsCard, OpenRequestWarning } from './FormIntroduction';
import { getAnswerFields, getPhotoFields } from './formValues';
import { RequestStepScreen, type StepProps } from './RequestStepScreen';

export function FormStep(props: StepProps & { onReview: () => void }) {
  const { service, params, form, draft, uploader, onReview } = props;
  const { t } = useTranslation();
  const answerFields = getAnswerFields(service);
  const openReview = handlePhotoFormSubmit(form, onReview);

  return (
    <RequestStepScreen
      service={service}
      params={params}
      subtitle={t('requests.form.duration', { count: service.estimatedMinutes })}
      step="form"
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
    </RequestStepScreen>
  );
}
