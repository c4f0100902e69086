import { useRef, useState } from 'react';

import { InputError } from '../../../domain/inputError';
import { type CheckInStep, checkInSteps, type LeftToAsk } from '../../../domain/records/checkIn';
import type { Rating } from '../../../domain/records/ratings';
import { takeAnswerBack } from '../../../store/checkIn';
import { clearFailure, showError, showToast } from '../../../store/toast';
import { type Undo, useDiary } from '../../../store/useDiary';
import type { Sheet } from '../../overlays/sheets';

export interface StepAnswer extends Rating {
  /** The entry that it was saved as. Answering the step again corrects that entry. */
  id: string;
  /** `Fatigue 7` */
  text: string;
  undo: Undo;
}

/** Where a check-in stands. With no `stepKey` it is at its first step. */
export interface Place {
  stepKey?: string;
  answers: Partial<Record<string, StepAnswer>>;
}

export interface CheckInFlow {
  place: Place;
  steps: CheckInStep[];
  index: number;
  /** What this step has saved, if the user has come back to it. */
  saved?: StepAnswer;
  error?: string;
  /** Saves, and moves on only once that has worked. */
  answer(save: () => Promise<StepAnswer>): Promise<void>;
  removeAnswer(): Promise<void>;
  skip(): void;
  back(): void;
}

export function useCheckIn(sheet: Sheet, leftToAsk: LeftToAsk, start: Place): CheckInFlow {
  const types = useDiary((state) => state.diary.symptomTypes);
  const isSaving = useRef(false);
  const [place, setPlace] = useState(start);
  const [refusal, setRefusal] = useState<{ place: Place; message: string }>();
  const steps = checkInSteps(types, leftToAsk, place.answers);
  const index = Math.max(
    0,
    steps.findIndex((step) => step.key === place.stepKey),
  );
  const key = steps[index]?.key ?? '';
  const saved = place.answers[key];

  /** False when there was no further step. */
  const moveOn = (answers: Place['answers']): boolean => {
    const next = checkInSteps(types, leftToAsk, answers)[index + 1];
    if (next) setPlace({ stepKey: next.key, answers });
    else sheet.close();
    return next !== undefined;
  };
  // Unlike a form, it draws nothing while it saves: that would double the cost of a step.
  const submit = async (action: () => Promise<void>): Promise<void> => {
    if (isSaving.current) return;
    isSaving.current = true;
    clearFailure();
    try {
      await action();
    } catch (error) {
      if (error instanceof InputError) setRefusal({ place, message: error.message });
      else showError(error);
    } finally {
      isSaving.current = false;
    }
  };

  return {
    place,
    steps,
    index,
    saved,
    error: refusal?.place === place ? refusal.message : undefined,
    answer: (save) =>
      submit(async () => {
        const answer = await save();
        const undo = [...answer.undo, ...(saved?.undo ?? [])];
        if (moveOn({ ...place.answers, [key]: { ...answer, undo } })) return;
        showToast(`Saved: ${answer.text}`, { undo });
      }),
    removeAnswer: () =>
      submit(async () => {
        await takeAnswerBack(saved?.undo ?? []);
        setPlace({ stepKey: key, answers: { ...place.answers, [key]: undefined } });
      }),
    skip: () => void moveOn(place.answers),
    back: () => setPlace({ ...place, stepKey: steps[index - 1]?.key }),
  };
}
