import { create } from 'zustand';

import { Failure } from '../domain/failures';
import { InputError } from '../domain/inputError';
import { diaryStore, save, type Undo } from './diaryStore';

/** A second button, beside Undo. */
interface FollowUp {
  label: string;
  run: () => unknown;
}

interface ToastOptions {
  undo?: Undo;
  followUp?: FollowUp;
  /** Stays until it is closed or replaced. */
  stays?: boolean;
  isFailure?: boolean;
}

export const useToast = create<{ toast: (ToastOptions & { message: string }) | null }>(() => ({
  toast: null,
}));

export const showToast = (message: string, options?: ToastOptions): void =>
  useToast.setState({ toast: { message, ...options } });

export const hideToast = (): void => useToast.setState({ toast: null });

// An Undo must never reach into a diary that has replaced its own.
diaryStore.subscribe((state, before) => state.volume !== before.volume && hideToast());

const APP_FAULT = 'Something went wrong in the app. What you had saved is still in your diary.';

/** Called as a save is tried again, so that a success is not shown beside the old failure. */
export function clearFailure(): void {
  if (useToast.getState().toast?.isFailure) hideToast();
}

export function showError(error: unknown): void {
  const isExpected = error instanceof Failure || error instanceof InputError;
  showToast(isExpected ? error.message : APP_FAULT, { isFailure: true });
}

/** Sees a one-tap action through: a failure is shown, and a change is offered for Undo. */
export async function attempt(
  action: Promise<Undo | null | void>,
  done?: string,
  followUp?: FollowUp,
): Promise<boolean> {
  try {
    clearFailure();
    const undo = await action;
    if (done && undo?.length) showToast(done, { undo, followUp });
    return undo !== null;
  } catch (error) {
    showError(error);
    return false;
  }
}

/** Takes a change back. If that fails, the message that says so offers Undo again. */
export async function undoChange(undo: Undo): Promise<void> {
  if (await attempt(save(...undo))) return;
  useToast.setState(({ toast }) => ({ toast: toast && { ...toast, undo } }));
}
