import { useEffect } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { describeProblem, getProblem } from '../../services/api/failure';
import { useIsOnline } from '../../store/hooks';
import { Button, type ButtonProps } from '../Button';
import { HelpLineButton } from '../HelpLineButton';
import { Column } from '../layout';
import { Notice } from '../Notice';
import { useAnnouncement } from '../useAnnouncement';

/** The state that a mutation hook returns. */
export interface MutationState {
  isLoading: boolean;
  error?: unknown;
}

interface SubmitButtonProps<Values extends FieldValues> extends Omit<
  ButtonProps,
  'isBusy' | 'style'
> {
  mutation: MutationState;
  /** Receives the server's field errors, by the API's field names. */
  form?: UseFormReturn<Values>;
}

/** Every state of a submit: busy, disabled offline, refused with the reason, or failed with a retry. */
export function SubmitButton<Values extends FieldValues>({
  mutation,
  form,
  ...buttonProps
}: SubmitButtonProps<Values>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const problem = getProblem(mutation.error);
  const needsRetry = isOnline && mutation.error !== undefined && !problem;
  const offlineMessage = isOnline ? undefined : t('common.offline.cannotSubmit');
  useAnnouncement(offlineMessage);

  // On a small phone, the keyboard and the failure's notice together would cover the form.
  const hasFormError = mutation.error !== undefined && !problem?.fieldErrors?.length;
  useEffect(() => {
    if (hasFormError) Keyboard.dismiss();
  }, [hasFormError]);

  useEffect(() => {
    problem?.fieldErrors?.forEach(({ field, code }, index) =>
      form?.setError(
        field as FieldPath<Values>,
        { message: t(`fieldErrors.${code}`) },
        { shouldFocus: index === 0 },
      ),
    );
  }, [form, problem, t]);

  return (
    <Column gap="sm">
      {problem && <Notice tone="danger" icon="error" message={describeProblem(problem)} />}
      {needsRetry && (
        <Notice
          tone="danger"
          icon="cloud-off"
          title={t('common.failure.submitTitle')}
          message={t('common.failure.submitMessage')}
        />
      )}
      {needsRetry && <HelpLineButton />}
      {offlineMessage && <Notice tone="warning" icon="wifi-off" title={offlineMessage} />}
      <Button
        {...buttonProps}
        {...(needsRetry && { icon: 'refresh', label: t('common.retry') })}
        isBusy={mutation.isLoading}
        isDisabled={!isOnline || buttonProps.isDisabled}
      />
    </Column>
  );
}
