import { View } from 'react-native';

import { createStyles, radius, size, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useIsCompact } from './useIsCompact';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

const MIN_TILE_WIDTHS = { 1: '100%', 2: '48.3%', 3: '31.2%' } as const;

export interface ChoiceTilesProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** One column is a radio list. A tile whose text does not fit takes more of its row. */
  columnCount?: keyof typeof MIN_TILE_WIDTHS;
}

export function ChoiceTiles<Value extends string>({
  label,
  options,
  value,
  onChange,
  columnCount = 1,
}: ChoiceTilesProps<Value>) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const isList = columnCount === 1;
  // The tiles of an incomplete last row stay in their columns.
  const canGrow = isCompact || columnCount < 3 || options.length % columnCount === 0;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[
              styles.tile,
              { minWidth: MIN_TILE_WIDTHS[columnCount], flexGrow: canGrow ? 1 : 0 },
              isList && styles.listTile,
              isSelected && styles.selectedTile,
            ]}
          >
            {isList && !isCompact && (
              <Icon name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'} />
            )}
            {columnCount === 2 && isSelected && <Icon name="check" size={size.smallIcon} />}
            <AppText
              variant={isSelected ? 'bodyBold' : 'body'}
              color={isSelected ? 'primary' : 'text'}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    maxWidth: '100%',
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  listTile: { justifyContent: 'flex-start', gap: spacing.md, paddingHorizontal: spacing.md },
  selectedTile: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.tint },
  label: { flexShrink: 1 },
}));
