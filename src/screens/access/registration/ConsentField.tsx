import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FieldFrame, type FieldProps } from '../../../components/form/FieldFrame';
import { Icon } from '../../../components/Icon';
import { useScrollTarget } from '../../../components/ScrollTarget';
import { Touchable } from '../../../components/Touchable';
import { createStyles, radius, spacing } from '../../../theme';

/** A checkbox that must be checked. */
export function ConsentField<Values extends FieldValues>({
  form,
  name,
  label,
}: Pick<FieldProps<Values>, 'form' | 'name' | 'label'>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const {
    field: { ref: registerField, value: isChecked, onChange },
    fieldState: { error },
  } = useController({
    control: form.control,
    name,
    rules: { required: t('access.credentials.consentRequired') },
  });
  const viewRef = useScrollTarget(registerField);

  return (
    <View ref={viewRef}>
      <FieldFrame error={error?.message}>
        <Touchable
          role="checkbox"
          aria-checked={isChecked}
          aria-label={label}
          onPress={() => onChange(!isChecked)}
          style={styles.row}
        >
          <Icon
            name={isChecked ? 'check-box' : 'check-box-outline-blank'}
            size={28}
            color={error ? 'error' : 'primary'}
          />
          <AppText style={styles.label}>{label}</AppText>
        </Touchable>
      </FieldFrame>
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
  label: { flex: 1 },
}));
