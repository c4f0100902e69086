import { useState } from 'react';

import { type CheckInStep, checkInSteps, type LeftToAsk } from '../../../domain/records/checkIn';
import type { Rating } from '../../../domain/records/ratings';
import { useForm } from '../../../hooks/useForm';
import { takeAnswerBack } from '../../../store/checkIn';
import { showToast } from '../../../store/toast';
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
  answer(save: () => Promise<StepAnswer>): Promise<boolean>;
  removeAnswer(): Promise<boolean>;
  skip(): void;
  back(): void;
}

export function useCheckIn(sheet: Sheet, leftToAsk: LeftToAsk, start: Place): CheckInFlow {
  const types = useDiary((state) => state.diary.symptomTypes);
  const form = useForm(() => ({}));
  const [place, setPlace] = useState(start);
  const [triedKey, setTriedKey] = useState<string>();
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
  const submit = (action: () => Promise<void>): Promise<boolean> => {
    setTriedKey(key);
    return form.submit(action);
  };

  return {
    place,
    steps,
    index,
    saved,
    error: triedKey === key ? Object.values(form.errors)[0] : undefined,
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
