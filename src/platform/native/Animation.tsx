import LottieView from 'lottie-react-native';

import type { AnimationProps } from '../views';

export function Animation({ source, size, isPlaying }: AnimationProps) {
  return (
    <LottieView
      source={source}
      autoPlay={isPlaying}
      progress={isPlaying ? undefined : 1}
      loop={false}
      style={{ width: size, height: size }}
    />
  );
}
