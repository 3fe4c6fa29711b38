import { createContext, type PropsWithChildren, use, useEffect, useReducer } from 'react';
import { Portal } from 'react-native-paper';

import { Column } from './layout';

const DialogCountContext = createContext<(change: number) => void>(() => {});

/** Draws its descendants' dialogs over `children`, and hides those from screen readers meanwhile. */
export function DialogHost({ children }: PropsWithChildren) {
  const [dialogCount, changeDialogCount] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  return (
    <DialogCountContext value={changeDialogCount}>
      <Portal.Host>
        <Column fills gap="none" collapsable={false} aria-hidden={dialogCount > 0}>
          {children}
        </Column>
      </Portal.Host>
    </DialogCountContext>
  );
}

/** Counts the calling component as an open dialog of the nearest DialogHost. */
export function useDialogRegistration(): void {
  const changeDialogCount = use(DialogCountContext);
  useEffect(() => {
    changeDialogCount(1);
    return () => changeDialogCount(-1);
  }, [changeDialogCount]);
}
