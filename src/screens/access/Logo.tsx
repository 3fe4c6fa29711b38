import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';

/** The drawing of assets/logo.svg. */
export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={26} fill={colors.onHeader} />
      <Path
        d="M20 68V48a28 28 0 0 1 56 0v20"
        fill="none"
        stroke={colors.headerStart}
        strokeWidth={10}
        strokeLinecap="round"
      />
      <Circle cx={48} cy={48} r={9} fill={colors.accent} />
      <Path d="M35 73a13 12 0 0 1 26 0z" fill={colors.headerStart} />
    </Svg>
  );
}
