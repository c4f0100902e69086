import { create } from 'zustand';

import { InputError } from '../domain/inputError';
import { type Undo, useDiary } from './diaryStore';

interface ToastOptions {
  undo?: Undo;
  /** Stays until it is closed or replaced. */
  stays?: boolean;
}

export const useToast = create<{ toast: (ToastOptions & { message: string }) | null }>(() => ({
  toast: null,
}));

export const showToast = (message: string, options?: ToastOptions): void =>
  useToast.setState({ toast: { message, ...options } });

export const hideToast = (): void => useToast.setState({ toast: null });

// An Undo must never reach into a diary that has replaced its own.
useDiary.subscribe((state, before) => state.volume !== before.volume && hideToast());

const SAVE_ERROR = "Couldn't save — try again";

export const showSaveError = (): void => showToast(SAVE_ERROR);

/** Called as a save is tried again, so that a success is not shown beside the old failure. */
export function clearSaveError(): void {
  if (useToast.getState().toast?.message === SAVE_ERROR) hideToast();
}

export const showError = (error: unknown): void =>
  error instanceof InputError ? showToast(error.message) : showSaveError();

/** Sees a one-tap action through: a failure is shown, and a change is offered for Undo. */
export async function attempt(
  action: Promise<Undo | null | void>,
  done?: string,
): Promise<boolean> {
  try {
    clearSaveError();
    const undo = await action;
    if (done && undo?.length) showToast(done, { undo });
    return undo !== null;
  } catch (error) {
    showError(error);
    return false;
  }
}
