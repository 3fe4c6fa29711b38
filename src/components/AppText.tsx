import { use } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, type Tone, typography, useTheme } from '../theme';
import { getFontScalingProps, SizeCapContext } from './fontScaling';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  /** Takes the text colour of a status tone in place of `color`. */
  tone?: Tone;
  isCentered?: boolean;
  /** The text grows to 140%, not 200%. A Screen's header and footer imply it. */
  isSizeCapped?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  tone,
  isCentered,
  isSizeCapped,
  style,
  ...textProps
}: AppTextProps) {
  const { colors, tones } = useTheme();
  const isInCappedArea = use(SizeCapContext);
  return (
    <Text
      {...getFontScalingProps(isSizeCapped ?? isInCappedArea)}
      style={[
        typography[variant],
        { color: tone ? tones[tone].text : colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}

export function Heading(props: AppTextProps) {
  return <AppText role="heading" variant="section" color="heading" {...props} />;
}

export function Caption(props: AppTextProps) {
  return <AppText variant="caption" color="textSecondary" {...props} />;
}
