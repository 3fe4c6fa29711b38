import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../AppDialog';
import { describeLocalTime } from '../describeTime';
import type { FormDraft } from './useFormDraft';

export function DraftOffer({ draft }: { draft: FormDraft }) {
  const { t } = useTranslation();
  if (draft.offeredDraftTime === undefined) {
    return null;
  }
  return (
    <ConfirmDialog
      icon="edit-note"
      emblem="history"
      title={t('common.draft.title')}
      message={t('common.draft.message', { time: describeLocalTime(draft.offeredDraftTime) })}
      dismissLabel={t('common.draft.restore')}
      onDismiss={draft.restoreDraft}
      confirmLabel={t('common.draft.decline')}
      onConfirm={draft.declineDraft}
    />
  );
}
