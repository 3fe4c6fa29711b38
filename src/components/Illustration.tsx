import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import successAnimation from '../../assets/animations/success.json';
import { useAdapters } from '../platform/environment';
import { createStyles, radius } from '../theme';
import { Icon, type IconName } from './Icon';

const DIAMETER = 120;
const EMBLEM_SIZE = 44;

export interface IllustrationProps {
  icon: IconName;
  /** The small mark at the corner: an icon, or the animated check. */
  emblem?: IconName | 'success';
}

export function Illustration({ icon, emblem }: IllustrationProps) {
  const styles = useStyles();
  const { Animation } = useAdapters();
  const prefersReducedMotion = useReducedMotion();
  return (
    <View aria-hidden style={styles.circle}>
      <Icon name={icon} size={DIAMETER / 2} />
      {emblem === 'success' && (
        <View style={styles.emblem}>
          <Animation
            source={successAnimation}
            size={EMBLEM_SIZE * 1.6}
            isPlaying={!prefersReducedMotion}
          />
        </View>
      )}
      {emblem && emblem !== 'success' && (
        <View style={[styles.emblem, styles.iconEmblem]}>
          <Icon name={emblem} color="onAccent" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  emblem: {
    position: 'absolute',
    right: -4,
    bottom: 0,
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  iconEmblem: {
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
}));
