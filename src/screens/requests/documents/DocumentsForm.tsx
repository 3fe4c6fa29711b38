import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DraftOffer } from '../../../components/form/DraftOffer';
import { LeaveGuard } from '../../../components/form/LeaveGuard';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { useAppForm } from '../../../components/form/useAppForm';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/ToastHost';
import { type RequestDetail, useAddAttachmentsMutation } from '../../../services/api/generated';
import { handlePhotoFormSubmit } from '../photos/handlePhotoFormSubmit';
import { PhotoField } from '../photos/PhotoField';
import { buildPhotoValues, usePhotoDraft } from '../photos/usePhotoDraft';
import { usePhotoSubmission } from '../photos/usePhotoSubmission';
import {
  containsDocuments,
  countAcceptedPhotos,
  countReplacements,
  DOCUMENTS_FIELD_KEY,
  type DocumentValues,
} from './documentValues';
import { ReplacementField } from './ReplacementField';

const MAX_NOTE_LENGTH = 2000;

/** Counts the earlier sends, so that a draft whose response was lost is not offered for the next. */
function buildDraftKey({ id, events }: RequestDetail): string {
  return `documents:${id}:${events.filter(({ kind }) => kind === 'documents_sent').length}`;
}

export function DocumentsForm({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useAppForm<DocumentValues>({
    ...buildPhotoValues([DOCUMENTS_FIELD_KEY]),
    note: '',
    replacedUploadIds: [],
  });
  const [draftKey] = useState(() => buildDraftKey(request));
  const { draft, uploader } = usePhotoDraft(draftKey, form);
  const [addAttachments] = useAddAttachmentsMutation();
  const { submission, submitForm } = usePhotoSubmission(uploader);

  const sendDocuments = async (uploadIds: string[], values: DocumentValues) => {
    const documentSubmission = {
      uploadIds,
      replacedUploadIds: countReplacements(request, uploadIds.length)
        ? values.replacedUploadIds
        : [],
      note: values.note.trim(),
    };
    const updatedRequest = await addAttachments({
      requestId: request.id,
      'Idempotency-Key': draft.idempotencyKey,
      documentSubmission,
    }).unwrap();
    return {
      request: updatedRequest,
      hasUnsentEdits: !containsDocuments(updatedRequest, documentSubmission),
    };
  };

  const submitDocuments = handlePhotoFormSubmit(form, async (values) => {
    const result = await submitForm((photos) =>
      sendDocuments(photos[DOCUMENTS_FIELD_KEY] ?? [], values),
    );
    if (!result) return;
    const { hasUnsentEdits } = result;
    draft.deleteDraft();
    if (!hasUnsentEdits) showToast({ tone: 'success', title: t('requests.documents.done') });
    navigation.dispatch(
      StackActions.popTo('RequestDetail', { requestId: request.id, hasUnsentEdits }),
    );
  });

  return (
    <Screen
      title={t('requests.documents.title')}
      subtitle={request.serviceName}
      footer={
        <SubmitButton
          icon="send"
          label={t('requests.documents.submit')}
          mutation={submission}
          form={form}
          onPress={submitDocuments}
        />
      }
    >
      {request.requirement?.message ? (
        <Notice tone="warning" icon="upload-file" title={t('requests.documents.requested')}>
          <AppText tone="warning">{request.requirement.message}</AppText>
        </Notice>
      ) : null}
      <PhotoField
        uploader={uploader}
        fieldKey={DOCUMENTS_FIELD_KEY}
        label={t('requests.documents.photos')}
        maxCount={countAcceptedPhotos(request)}
      />
      <ReplacementField form={form} request={request} />
      <Card>
        <TextField
          form={form}
          name="note"
          label={t('requests.documents.note')}
          maxLength={MAX_NOTE_LENGTH}
          multiline
          isOptional
        />
      </Card>
      <DraftOffer draft={draft} />
      <LeaveGuard form={form} draft={draft} />
    </Screen>
  );
}
