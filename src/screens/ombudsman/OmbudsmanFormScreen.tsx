import { useTranslation } from 'react-i18next';

import { AppDialog } from '../../components/AppDialog';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DraftOffer } from '../../components/form/DraftOffer';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import { useFormDraft } from '../../components/form/useFormDraft';
import { Protocol } from '../../components/Protocol';
import { Screen } from '../../components/Screen';
import { DATE_PATTERNS, formatDate } from '../../domain/dates';
import type { RouteProps } from '../../navigation/types';
import {
  type OmbudsmanKind,
  type OmbudsmanMessageInput,
  useCreateOmbudsmanMessageMutation,
} from '../../services/api/generated';
import { LinkedRequestCard } from './LinkedRequestCard';

const KINDS: OmbudsmanKind[] = ['suggestion', 'compliment', 'complaint', 'request'];
const MAX_SUBJECT_LENGTH = 100;
const MIN_TEXT_LENGTH = 20;
const MAX_TEXT_LENGTH = 2000;

export function OmbudsmanFormScreen({ navigation }: RouteProps<'OmbudsmanForm'>) {
  const { t } = useTranslation();
  const form = useAppForm<OmbudsmanMessageInput>({ subject: '', text: '', requestId: '' });
  const draft = useFormDraft('ombudsman', form);
  const [createMessage, mutation] = useCreateOmbudsmanMessageMutation();
  const sentMessage = mutation.data;

  const sendMessage = form.handleSubmit(async (values) => {
    const { data } = await createMessage({
      'Idempotency-Key': draft.idempotencyKey,
      ombudsmanMessageInput: { ...values, requestId: values.requestId || null },
    });
    if (data) draft.deleteDraft();
  });
  const showList = () => navigation.popTo('Ombudsman');

  return (
    <Screen
      title={t('common.navigation.ombudsman')}
      subtitle={t('ombudsman.deadline')}
      footer={
        <SubmitButton
          icon="send"
          label={t('ombudsman.form.send')}
          form={form}
          mutation={mutation}
          onPress={sendMessage}
        />
      }
    >
      <Card title={t('ombudsman.form.kind')}>
        <ChoiceField
          form={form}
          name="kind"
          label={t('ombudsman.form.kind')}
          isLabelHidden
          columnCount={2}
          options={KINDS.map((kind) => ({ value: kind, label: t(`ombudsman.kinds.${kind}`) }))}
        />
      </Card>
      <Card>
        <TextField
          form={form}
          name="subject"
          nextName="text"
          label={t('ombudsman.form.subject')}
          icon="subject"
          maxLength={MAX_SUBJECT_LENGTH}
        />
        <TextField
          form={form}
          name="text"
          label={t('ombudsman.form.text')}
          placeholder={t('ombudsman.form.textPlaceholder')}
          multiline
          minLength={MIN_TEXT_LENGTH}
          maxLength={MAX_TEXT_LENGTH}
        />
      </Card>
      <LinkedRequestCard form={form} name="requestId" />
      <DraftOffer draft={draft} />
      {sentMessage ? (
        <AppDialog
          icon="campaign"
          emblem="success"
          title={t('ombudsman.sent.title')}
          message={t('ombudsman.sent.message', {
            date: formatDate(sentMessage.dueDate, DATE_PATTERNS.dayMonth),
          })}
          onDismiss={showList}
        >
          <Protocol protocol={sentMessage.protocol} variant="panel" />
          <Button label={t('ombudsman.sent.showList')} onPress={showList} />
        </AppDialog>
      ) : (
        <LeaveGuard form={form} draft={draft} />
      )}
    </Screen>
  );
}
