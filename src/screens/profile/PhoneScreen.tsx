import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { formatPhone, parsePhone } from '../../domain/contact';
import { useUpdateProfileMutation } from '../../services/api/generated';
import { ProfileLoader } from './ProfileLoader';
import { useFinishEdit } from './useFinishEdit';

export function PhoneScreen() {
  const { t } = useTranslation();
  return (
    <ProfileLoader title={t('profile.phone.edit')}>
      {({ phone }) => <PhoneForm currentPhone={phone ?? ''} />}
    </ProfileLoader>
  );
}

function PhoneForm({ currentPhone }: { currentPhone: string }) {
  const { t } = useTranslation();
  const form = useAppForm<{ phone: string }>({ phone: formatPhone(currentPhone) });
  const [updateProfile, mutation] = useUpdateProfileMutation();
  const finishEdit = useFinishEdit();

  const savePhone = form.handleSubmit(async ({ phone }) => {
    const { data } = await updateProfile({ profileUpdate: { phone: parsePhone(phone) ?? null } });
    if (data) finishEdit(data, t(data.phone ? 'profile.phone.saved' : 'profile.phone.removed'));
  });

  return (
    <Screen
      title={t('profile.phone.edit')}
      subtitle={t('profile.phone.subtitle')}
      footer={
        <SubmitButton
          label={t('profile.phone.save')}
          form={form}
          mutation={mutation}
          onPress={savePhone}
        />
      }
    >
      <Card>
        <TextField
          form={form}
          name="phone"
          label={t('profile.phone.field')}
          hint={t('profile.phone.hint')}
          isOptional={currentPhone !== ''}
          icon="call"
          inputMode="tel"
          autoComplete="tel"
          placeholder="(00) 00000-0000"
          mask={formatPhone}
          validate={(text) => (parsePhone(text) ? undefined : t('fieldErrors.invalid_phone'))}
        />
      </Card>
      <Notice
        tone="info"
        icon="shield"
        title={t('profile.phone.warningTitle')}
        message={t('profile.phone.warning')}
      />
      <LeaveGuard form={form} />
    </Screen>
  );
}
