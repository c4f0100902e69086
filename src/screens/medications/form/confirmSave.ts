import { whenText } from '../../../components/doses/doseWords';
import { ask } from '../../../components/overlays/ask';
import { timeText } from '../../../device/clockFormat';
import { doseTitle } from '../../../domain/medications/doses';
import type { MedicationDraft } from '../../../domain/medications/medications';
import { doseOn } from '../../../domain/medications/schedule';
import { dateAt, stampAt } from '../../../domain/time/days';
import { checkMedication } from '../../../store/medications';
import { recountText } from '../../../wording/medicationForm';
import { scheduleText } from '../../../wording/schedules';

/** Asks about whatever could double or drop a dose. A draft with a fault is refused first. */
export async function confirmSave(draft: MedicationDraft): Promise<boolean> {
  const { namesake, recount, soon } = await checkMedication(draft);
  const today = dateAt(Date.now());
  const when = (moment: number): string => whenText(stampAt(moment), today);
  const answers = { yes: 'Save anyway', no: 'Keep editing' };
  if (namesake) {
    const listed = doseTitle({ name: namesake.name, dose: doseOn(namesake, today) });
    const paused = namesake.active ? '' : ' It is paused.';
    const title = `${namesake.name} is already listed`;
    const message = `${listed}: ${scheduleText(namesake, timeText)}.${paused} Saving keeps both, each with its own doses.`;
    if (!(await ask({ title, message, ...answers }))) return false;
  }
  if (recount) {
    const title = 'This changes how many doses are left';
    if (!(await ask({ title, message: recountText(recount), ...answers }))) return false;
  }
  if (!soon) return true;
  return ask({
    title: 'The next dose comes sooner than usual',
    message: `One was taken ${when(soon.takenAt)}. The next would be ${when(soon.next.dueAt)}.`,
    ...answers,
  });
}
