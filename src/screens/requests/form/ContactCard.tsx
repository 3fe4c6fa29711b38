import { useNavigation } from '@react-navigation/native';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { Notice } from '../../../components/Notice';
import { type ContactPreference, useGetProfileQuery } from '../../../services/api/generated';
import type { RequestFormValues } from './formValues';

const PREFERENCES: ContactPreference[] = ['app', 'email', 'phone'];

export function AddPhoneButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="outlined"
      icon="add-call"
      label={t('requests.contact.addPhone')}
      onPress={() => navigation.navigate('ProfilePhone')}
    />
  );
}

export function ContactCard({ form }: { form: UseFormReturn<RequestFormValues> }) {
  const { t } = useTranslation();
  const { data: profile } = useGetProfileQuery();
  const preference = useWatch({ control: form.control, name: 'contactPreference', exact: true });
  return (
    <Card title={t('requests.contact.question')}>
      <ChoiceField
        form={form}
        name="contactPreference"
        label={t('requests.contact.question')}
        hint={t('requests.contact.hint')}
        options={PREFERENCES.map((value) => ({ value, label: t(`requests.contact.${value}`) }))}
        columnCount={3}
        isLabelHidden
      />
      {preference === 'phone' && profile?.phone === null && (
        <Notice tone="warning" icon="phone-disabled" title={t('requests.contact.noPhone')}>
          <AddPhoneButton />
        </Notice>
      )}
    </Card>
  );
}
