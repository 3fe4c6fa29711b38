import { type NavigationAction, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '../AppDialog';
import { Button } from '../Button';
import { useBackInterception } from '../useBackInterception';
import type { FormDraft } from './useFormDraft';

interface LeaveGuardProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  draft?: FormDraft;
}

/** Asks before the user goes back from an edited form. After a save, leave with `replace` or `popTo`. */
export function LeaveGuard<Values extends FieldValues>({ form, draft }: LeaveGuardProps<Values>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  useBackInterception(isDirty, setBlockedAction);

  if (!blockedAction) {
    return null;
  }

  const closeDialog = () => setBlockedAction(undefined);
  const leaveScreen = () => {
    closeDialog();
    navigation.dispatch(blockedAction);
  };
  const discardAndLeave = () => {
    draft?.deleteDraft();
    leaveScreen();
  };

  return (
    <AppDialog
      icon="edit-note"
      title={t('common.leave.title')}
      message={t(draft ? 'common.leave.draftMessage' : 'common.leave.message')}
      onDismiss={closeDialog}
    >
      <Button label={t('common.leave.stay')} onPress={closeDialog} />
      {draft && (
        <Button variant="outlined" label={t('common.leave.keepDraft')} onPress={leaveScreen} />
      )}
      <Button variant="danger" label={t('common.leave.discard')} onPress={discardAndLeave} />
    </AppDialog>
  );
}
