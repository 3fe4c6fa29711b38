import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { ChoiceTiles, type ChoiceTilesProps } from '../ChoiceTiles';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useChoiceController } from './useChoiceController';

interface ChoiceFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, Pick<ChoiceTilesProps<string>, 'options' | 'columnCount'> {
  /** For a field whose card's title already asks the question. */
  isLabelHidden?: boolean;
}

export function ChoiceField<Values extends FieldValues>({
  options,
  columnCount,
  isLabelHidden,
  ...fieldProps
}: ChoiceFieldProps<Values>) {
  const { value, onChange, error, viewRef } = useChoiceController(fieldProps);
  const { label, hint } = fieldProps;
  return (
    <View ref={viewRef}>
      <FieldFrame label={isLabelHidden ? undefined : label} hint={hint} error={error}>
        <ChoiceTiles
          label={label}
          options={options}
          value={value}
          onChange={onChange}
          columnCount={columnCount}
        />
      </FieldFrame>
    </View>
  );
}
