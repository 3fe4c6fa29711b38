import type { AnimationObject } from 'lottie-react-native';

export interface DatePickerProps {
  /** The calendar date shown first. */
  date: string;
  maximumDate?: string;
  onChange: (date: string) => void;
  onClose: () => void;
}

export interface AnimationProps {
  source: AnimationObject;
  size: number;
  /** False shows the last frame. */
  isPlaying: boolean;
}
