import type { Answer } from '../../domain/medications/doseAnswers';
import { type Dose, doseTitle } from '../../domain/medications/doses';
import { mayHaveBeenOnTime } from '../../domain/medications/intakes';
import { answerDoses } from '../../store/medications';
import { attempt } from '../../store/toast';
import { sayOnTime } from './OnTimeButton';

/** Records an answer and offers Undo, and "on time" if it came late. False if it was not saved. */
export function giveAnswer(doses: readonly Dose[], answer: Answer): Promise<boolean> {
  const [first] = doses;
  const subject = first && doses.length === 1 ? doseTitle(first) : `${doses.length} doses`;
  const outcome = answer.status === 'pending' ? 'answer removed' : answer.status;
  const keys = doses.map((dose) => dose.key);
  const late = doses.filter((dose) => mayHaveBeenOnTime(dose, Date.now()));
  const followUp =
    answer.status === 'taken' && late.length
      ? { label: 'Set to on time', run: () => sayOnTime(late) }
      : undefined;
  return attempt(answerDoses(keys, answer), `${subject}: ${outcome}`, followUp);
}
