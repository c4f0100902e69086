import { useRef, useState } from 'react';

import { type FieldErrors, InputError } from '../domain/inputError';
import { clearFailure, showError } from '../store/toast';

export interface Form<Draft> {
  draft: Draft;
  initial: Draft;
  errors: FieldErrors;
  changed: boolean;
  busy: boolean;
  set(changes: Partial<Draft>): void;
  /** The props that tie a control to one part of the draft. */
  field<Key extends keyof Draft & string>(
    key: Key,
  ): { value: Draft[Key]; error?: string; onChange(value: Draft[Key]): void };
  /** True if it saved. An action that resolves to null was called off. A double tap runs once. */
  submit(action: () => Promise<unknown>): Promise<boolean>;
}

const NO_ERRORS: FieldErrors = {};

/** An error in a list, such as `times.2`, goes when any of `times` changes. */
function errorsLeftAfter(changes: object, errors: FieldErrors): FieldErrors {
  const isChanged = (path: string): boolean => (path.split('.')[0] ?? '') in changes;
  return Object.fromEntries(Object.entries(errors).filter(([path]) => !isChanged(path)));
}

/** Whatever goes wrong on saving, the draft stays as it was typed. */
export function useForm<Draft extends object>(start: () => Draft): Form<Draft> {
  const [initial] = useState(start);
  const [draft, setDraft] = useState(initial);
  const [errors, setErrors] = useState(NO_ERRORS);
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const set = (changes: Partial<Draft>): void => {
    setDraft((before) => ({ ...before, ...changes }));
    setErrors((before) => errorsLeftAfter(changes, before));
  };

  return {
    draft,
    initial,
    errors,
    busy,
    changed: draft !== initial && JSON.stringify(draft) !== JSON.stringify(initial),
    set,
    field: (key) => ({
      value: draft[key],
      error: errors[key],
      onChange: (value) => set({ [key]: value } as unknown as Partial<Draft>),
    }),
    async submit(action) {
      if (running.current) return false;
      running.current = true;
      setBusy(true);
      setErrors(NO_ERRORS);
      clearFailure();
      try {
        return (await action()) !== null;
      } catch (error) {
        if (error instanceof InputError) setErrors(error.fields);
        else showError(error);
        return false;
      } finally {
        running.current = false;
        setBusy(false);
      }
    },
  };
}
