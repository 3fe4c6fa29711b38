import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons';
import { View } from 'react-native';

import { type ColorName, createStyles, radius, size as sizes, type Tone, useTheme } from '../theme';

export type IconName = MaterialIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Takes the text colour of a status tone in place of `color`. */
  tone?: Tone;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = sizes.icon, color = 'primary', tone }: IconProps) {
  const { colors, tones } = useTheme();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].text : colors[color]}
    />
  );
}

export function IconTile({ name, tone }: Pick<IconProps, 'name' | 'tone'>) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View style={[styles.tile, tone && { backgroundColor: tones[tone].fill }]}>
      <Icon name={name} tone={tone} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
