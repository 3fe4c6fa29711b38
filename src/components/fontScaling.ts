import { createContext } from 'react';

/** True inside a header or a footer. Their text does not scroll away, so it grows less. */
export const SizeCapContext = createContext(false);

/** Props for a Text or a TextInput. The gallery finds capped text by its `testID`. */
export function getFontScalingProps(isSizeCapped: boolean) {
  return isSizeCapped
    ? { maxFontSizeMultiplier: 1.4, testID: 'capped-text' }
    : { maxFontSizeMultiplier: 2 };
}
