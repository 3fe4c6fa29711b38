import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Card } from '../../components/Card';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { SelectField } from '../../components/form/Select';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import { Screen } from '../../components/Screen';
import { formatCep, isValidCep } from '../../domain/contact';
import { STATE_OPTIONS } from '../../domain/states';
import { type Address, useUpdateProfileMutation } from '../../services/api/generated';
import { ProfileLoader } from './ProfileLoader';
import { useFinishEdit } from './useFinishEdit';

/** Nested as the request is, so that the server's field errors find their fields. */
interface AddressValues {
  address: Address & { number: string; complement: string };
}

export function AddressScreen() {
  const { t } = useTranslation();
  return (
    <ProfileLoader title={t('profile.address.edit')}>
      {({ address }) => <AddressForm currentAddress={address} />}
    </ProfileLoader>
  );
}

function AddressForm({ currentAddress }: { currentAddress: Address | null }) {
  const { t } = useTranslation();
  const form = useAppForm<AddressValues>({
    address: {
      cep: formatCep(currentAddress?.cep ?? ''),
      street: currentAddress?.street ?? '',
      number: currentAddress?.number ?? '',
      complement: currentAddress?.complement ?? '',
      district: currentAddress?.district ?? '',
      city: currentAddress?.city ?? '',
      state: currentAddress?.state,
    },
  });
  const [updateProfile, mutation] = useUpdateProfileMutation();
  const finishEdit = useFinishEdit();

  const saveAddress = form.handleSubmit(async ({ address: { number, complement, ...address } }) => {
    const { data } = await updateProfile({
      profileUpdate: {
        address: {
          ...address,
          number: number.trim() || null,
          complement: complement.trim() || null,
        },
      },
    });
    if (data) finishEdit(data, t('profile.address.saved'));
  });

  return (
    <Screen
      title={t('profile.address.edit')}
      subtitle={t('profile.address.subtitle')}
      footer={
        <SubmitButton
          label={t('profile.address.save')}
          form={form}
          mutation={mutation}
          onPress={saveAddress}
        />
      }
    >
      <Card>
        <TextField
          form={form}
          name="address.cep"
          nextName="address.street"
          label={t('profile.address.cep')}
          icon="markunread-mailbox"
          inputMode="numeric"
          autoComplete="postal-code"
          placeholder="00000-000"
          mask={formatCep}
          validate={(text) => (isValidCep(text) ? undefined : t('profile.address.invalidCep'))}
        />
        <TextField
          form={form}
          name="address.street"
          nextName="address.number"
          label={t('profile.address.street')}
          icon="signpost"
          autoComplete="street-address"
          autoCapitalize="words"
        />
        <TextField
          form={form}
          name="address.number"
          nextName="address.complement"
          label={t('profile.address.number')}
          isOptional
          icon="tag"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          form={form}
          name="address.complement"
          nextName="address.district"
          label={t('profile.address.complement')}
          hint={t('profile.address.complementHint')}
          isOptional
          icon="apartment"
        />
        <TextField
          form={form}
          name="address.district"
          nextName="address.city"
          label={t('profile.address.district')}
          icon="holiday-village"
          autoCapitalize="words"
        />
        <TextField
          form={form}
          name="address.city"
          label={t('profile.address.city')}
          icon="location-city"
          autoComplete={Platform.select({ android: 'postal-address-locality' })}
          autoCapitalize="words"
        />
        <SelectField
          form={form}
          name="address.state"
          label={t('profile.address.state')}
          icon="map"
          options={STATE_OPTIONS}
        />
      </Card>
      <LeaveGuard form={form} />
    </Screen>
  );
}
