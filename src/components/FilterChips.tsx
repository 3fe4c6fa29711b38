import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';

import { createStyles, radius, spacing } from '../theme';
import { AppText } from './AppText';
import type { Option } from './ChoiceTiles';
import { Touchable } from './Touchable';

interface FilterChipsProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of tabs that scrolls to the page's edges. */
export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const selectedOffset = chipOffsets[value];
  // Keeps the selected chip in view, with the edge of the one before it.
  useEffect(() => {
    if (selectedOffset === undefined) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - spacing.xxl) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setChipOffsets((offsets) => ({ ...offsets, [option.value]: layout.x }))
            }
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <AppText
              variant={isSelected ? 'bodyBold' : 'body'}
              color={isSelected ? 'onPrimary' : 'text'}
              isSizeCapped
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selectedChip: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
