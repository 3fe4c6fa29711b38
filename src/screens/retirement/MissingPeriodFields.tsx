import { useState } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/AppDialog';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { BLANK_PERIOD, type PeriodReviewValues } from './periodReview';

const MAX_MISSING_PERIOD_COUNT = 50;

/** The periods that the user reports as absent from the record. */
export function MissingPeriodFields({ form }: { form: UseFormReturn<PeriodReviewValues> }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'missingPeriods',
  });
  const [removalIndex, setRemovalIndex] = useState<number>();

  const requestRemoval = (index: number) => {
    const isBlank = Object.values(form.getValues(`missingPeriods.${index}`)).every((text) => !text);
    if (isBlank) {
      remove(index);
    } else {
      setRemovalIndex(index);
    }
  };

  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id} title={t('retirement.review.missingTitle')}>
          <TextField
            form={form}
            name={`missingPeriods.${index}.employerName`}
            label={t('retirement.periodFields.employerName')}
            autoCapitalize="words"
            nextName={`missingPeriods.${index}.startDate`}
          />
          <DateField
            form={form}
            name={`missingPeriods.${index}.startDate`}
            label={t('retirement.periodFields.startDate')}
            nextName={`missingPeriods.${index}.endDate`}
          />
          <DateField
            form={form}
            name={`missingPeriods.${index}.endDate`}
            label={t('retirement.periodFields.endDate')}
            hint={t('retirement.review.endDateHint')}
            isOptional
            startName={`missingPeriods.${index}.startDate`}
          />
          <Button
            variant="text"
            icon="delete"
            label={t('retirement.review.removeMissing')}
            onPress={() => requestRemoval(index)}
          />
        </Card>
      ))}
      {fields.length < MAX_MISSING_PERIOD_COUNT && (
        <Button
          variant="outlined"
          icon="add"
          label={t('retirement.review.addMissing')}
          onPress={() => append(BLANK_PERIOD)}
        />
      )}
      {removalIndex !== undefined && (
        <ConfirmDialog
          icon="delete"
          title={t('retirement.review.removeMissingTitle')}
          message={t('retirement.review.removeMissingMessage')}
          dismissLabel={t('retirement.removal.keep')}
          onDismiss={() => setRemovalIndex(undefined)}
          confirmLabel={t('retirement.removal.confirm')}
          onConfirm={() => {
            remove(removalIndex);
            setRemovalIndex(undefined);
          }}
        />
      )}
    </>
  );
}
