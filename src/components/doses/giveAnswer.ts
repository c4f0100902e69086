import type { Answer } from '../../domain/medications/doseAnswers';
import { type Dose, doseTitle } from '../../domain/medications/doses';
import { answerDoses } from '../../store/medications';
import { attempt } from '../../store/toast';

/** Records an answer and offers Undo. False if it could not be saved. */
export function giveAnswer(doses: readonly Dose[], answer: Answer): Promise<boolean> {
  const [first] = doses;
  const subject = first && doses.length === 1 ? doseTitle(first) : `${doses.length} doses`;
  const outcome = answer.status === 'pending' ? 'answer removed' : answer.status;
  const keys = doses.map((dose) => dose.key);
  return attempt(answerDoses(keys, answer), `${subject}: ${outcome}`);
}
