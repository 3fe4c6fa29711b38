import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { createStyles, size, spacing, useTheme } from '../../theme';
import { AppDialog } from '../AppDialog';
import { AppText } from '../AppText';
import { Button } from '../Button';
import type { Option } from '../ChoiceTiles';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { InputFrame } from './InputFrame';
import { useChoiceController } from './useChoiceController';

interface SelectProps {
  label: string;
  options: readonly Option[];
  /** The empty string selects nothing. */
  value: string | undefined;
  onChange: (value: string) => void;
  icon?: IconName;
  placeholder?: string;
  hint?: string;
  error?: string;
}

/** The system's picker behind a field: a list on Android, and a wheel in a dialog on iOS. */
export function Select({
  label,
  options,
  value = '',
  onChange,
  icon,
  placeholder,
  hint,
  error,
}: SelectProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const usesWheel = Platform.OS === 'ios';
  const emptyLabel = placeholder ?? t('common.form.select');
  const selectedLabel = options.find((option) => option.value === value)?.label;

  const picker = (
    <Picker
      // On Android, the picker ignores `aria-label`.
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={onChange}
      itemStyle={{ color: colors.text }}
      style={!usesWheel && styles.invisiblePicker}
    >
      {/* A picker fires no event for the item that it already shows, so the first is a placeholder. */}
      <Picker.Item value="" label={emptyLabel} />
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <InputFrame icon={icon} isInvalid={error !== undefined}>
        <View aria-hidden style={styles.value}>
          <AppText color={selectedLabel ? 'text' : 'textSecondary'} style={styles.valueText}>
            {selectedLabel ?? emptyLabel}
          </AppText>
          <Icon name="expand-more" />
        </View>
        {usesWheel ? (
          <Touchable
            aria-label={`${label}: ${selectedLabel ?? emptyLabel}`}
            onPress={() => setIsWheelOpen(true)}
            style={StyleSheet.absoluteFill}
          >
            {null}
          </Touchable>
        ) : (
          picker
        )}
      </InputFrame>
      {isWheelOpen && (
        <AppDialog title={label} onDismiss={() => setIsWheelOpen(false)}>
          {picker}
          <Button label={t('common.done')} onPress={() => setIsWheelOpen(false)} />
        </AppDialog>
      )}
    </FieldFrame>
  );
}

type SelectFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Pick<SelectProps, 'options' | 'icon' | 'placeholder'>;

export function SelectField<Values extends FieldValues>(props: SelectFieldProps<Values>) {
  const { viewRef, ...controller } = useChoiceController(props);
  return (
    <View ref={viewRef}>
      <Select {...props} {...controller} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  value: {
    flex: 1,
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
  },
  valueText: { flex: 1 },
  // Not fully transparent, which would hide it from TalkBack.
  invisiblePicker: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    opacity: 0.011,
    color: 'transparent',
  },
}));
