import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { useTheme } from '../theme';
import { useRecordActivity } from './ActivityContext';
import { IconButton } from './Button';
import { getFontScalingProps } from './fontScaling';
import { InputFrame, useInputStyle } from './form/InputFrame';
import { useIsCompact } from './useIsCompact';

interface SearchBoxProps {
  label: string;
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
}

/** For a Screen's `headerContent`. */
export function SearchBox({ label, placeholder, value, onChange }: SearchBoxProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const recordActivity = useRecordActivity();
  const isCompact = useIsCompact();
  return (
    <InputFrame
      icon="search"
      trailing={
        value !== '' && (
          <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChange('')} />
        )
      }
    >
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isCompact ? label : placeholder}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={(text) => {
          recordActivity();
          onChange(text);
        }}
        autoCorrect={false}
        returnKeyType="search"
        {...getFontScalingProps(true)}
        style={useInputStyle()}
      />
    </InputFrame>
  );
}
