import { createContext, type RefObject, use, useEffect, useRef } from 'react';
import type { View } from 'react-native';

/** Scrolls the enclosing Screen until `view` is at its top. */
export const ScrollToViewContext = createContext<(view: View) => void>(() => {});

/**
 * Lets react-hook-form "focus" a field that is not a text input, by scrolling to it.
 * `registerField` is the `field.ref` of useController.
 */
export function useScrollTarget(
  registerField: (target: { focus: () => void }) => void,
): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);
  useEffect(() => {
    registerField({ focus: () => viewRef.current && scrollToView(viewRef.current) });
  }, [registerField, scrollToView]);
  return viewRef;
}
