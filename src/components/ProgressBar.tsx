import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { radius, type Tone, useTheme } from '../theme';

export const BAR_HEIGHT = 10;

/** Decorative: the text beside it states the figures. `fraction` is from 0 to 1. */
export function ProgressBar({ fraction, tone }: { fraction: number; tone?: Tone }) {
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden>
      <Bar
        animated={false}
        progress={fraction}
        width={null}
        height={BAR_HEIGHT}
        borderWidth={0}
        borderRadius={radius.pill}
        color={tone ? tones[tone].border : colors.primary}
        unfilledColor={colors.tint}
      />
    </View>
  );
}
