import { createContext } from 'react';

/** True where text does not scroll away, as in a header or a footer. Such text grows less. */
export const SizeCapContext = createContext(false);

/** Props for a Text or a TextInput. The gallery finds capped text by its `testID`. */
export function getFontScalingProps(isSizeCapped: boolean) {
  return isSizeCapped
    ? { maxFontSizeMultiplier: 1.4, testID: 'capped-text' }
    : { maxFontSizeMultiplier: 2 };
}
