import { useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { type FieldErrors, InputError } from '../domain/inputError';
import { clearFailure, showError } from '../store/toast';

export interface Form<Draft> {
  draft: Draft;
  initial: Draft;
  errors: FieldErrors;
  changed: boolean;
  /** Apart from the draft, so that saving does not redraw every field. See `useIsBusy`. */
  busy: StoreApi<boolean>;
  set(changes: Partial<Draft>): void;
  /** The props that tie a control to one part of the draft. */
  field<Key extends keyof Draft & string>(
    key: Key,
  ): { value: Draft[Key]; error?: string; onChange(value: Draft[Key]): void };
  /** True if it saved. An action that resolves to null was called off. A double tap runs once. */
  submit(action: () => Promise<unknown>): Promise<boolean>;
}

/** Always this one object, so that clearing errors that are not there redraws nothing. */
const NO_ERRORS: FieldErrors = {};

/** An error in a list, such as `times.2`, goes when any of `times` changes. */
function errorsLeftAfter(changes: object, errors: FieldErrors): FieldErrors {
  const isChanged = (path: string): boolean => (path.split('.')[0] ?? '') in changes;
  const left = Object.entries(errors).filter(([path]) => !isChanged(path));
  return left.length ? Object.fromEntries(left) : NO_ERRORS;
}

/** True while the form is being submitted. */
export const useIsBusy = ({ busy }: Pick<Form<unknown>, 'busy'>): boolean => useStore(busy);

/** Whatever goes wrong on saving, the draft stays as it was typed. */
export function useForm<Draft extends object>(start: () => Draft): Form<Draft> {
  const [initial] = useState(start);
  const [draft, setDraft] = useState(initial);
  const [errors, setErrors] = useState(NO_ERRORS);
  const [busy] = useState(() => createStore<boolean>(() => false));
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
      if (busy.getState()) return false;
      busy.setState(true);
      setErrors(NO_ERRORS);
      clearFailure();
      try {
        return (await action()) !== null;
      } catch (error) {
        if (error instanceof InputError) setErrors(error.fields);
        else showError(error);
        return false;
      } finally {
        busy.setState(false);
      }
    },
  };
}
