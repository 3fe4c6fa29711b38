import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { draftDeleted, draftSaved } from '../../store/draftsSlice';
import { useAppStore } from '../../store/hooks';

export interface FormDraft {
  /** Kept with the draft, so that sending it after a lost response creates nothing new. */
  idempotencyKey: string;
  /** When an earlier draft was saved, until the user restores or declines it. */
  offeredDraftTime: number | undefined;
  restoreDraft: () => void;
  declineDraft: () => void;
  /** Deletes the draft and stops saving. Call it when the form has been sent. */
  deleteDraft: () => void;
}

/** Saves every change of `form` under `key`. Keep passwords in a separate form. */
export function useFormDraft<Values extends FieldValues>(
  key: string,
  form: UseFormReturn<Values>,
): FormDraft {
  const store = useAppStore();
  const [offeredDraft, setOfferedDraft] = useState(() => store.getState().drafts[key]);
  const [idempotencyKey, setIdempotencyKey] = useState(
    () => offeredDraft?.idempotencyKey ?? randomUUID(),
  );
  const isDeletedRef = useRef(false);

  useEffect(() => {
    if (offeredDraft) return;
    return form.subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ values, isDirty }) => {
        if (isDeletedRef.current) return;
        if (!isDirty) {
          store.dispatch(draftDeleted(key));
          return;
        }
        // A copy, because the store freezes what it receives and the form mutates its values.
        const draft = {
          values: JSON.parse(JSON.stringify(values)),
          idempotencyKey,
          savedAt: Date.now(),
        };
        store.dispatch(draftSaved({ key, draft }));
      },
    });
  }, [form, idempotencyKey, key, offeredDraft, store]);

  return {
    idempotencyKey,
    offeredDraftTime: offeredDraft?.savedAt,
    restoreDraft: () => {
      form.reset(offeredDraft?.values as Values, { keepDefaultValues: true });
      setOfferedDraft(undefined);
    },
    declineDraft: () => {
      store.dispatch(draftDeleted(key));
      setIdempotencyKey(randomUUID());
      setOfferedDraft(undefined);
    },
    deleteDraft: () => {
      isDeletedRef.current = true;
      store.dispatch(draftDeleted(key));
    },
  };
}
