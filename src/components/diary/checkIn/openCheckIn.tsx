import type { PreparedCheckIn } from '../../../domain/records/checkIn';
import type { DateKey } from '../../../domain/time/days';
import { openAndReturn } from '../../../routes/openAndReturn';
import { prepareCheckIn } from '../../../store/checkIn';
import { showError } from '../../../store/toast';
import { openSheet } from '../../overlays/sheets';
import { CheckInSheet } from './CheckInSheet';
import type { Place } from './useCheckIn';

function show(date: DateKey, prepared: PreparedCheckIn, start: Place): void {
  const changeSleep = (place: Place): void => {
    opened.close();
    openAndReturn('SleepForm', { wakeDate: date, last: prepared.night ?? undefined }, () => {
      resumeAfterSleepForm(date, place).catch(showError);
    });
  };
  const props = { date, prepared, start, onChangeSleep: changeSleep };
  const opened = openSheet(
    'Check in',
    (sheet) => <CheckInSheet sheet={sheet} {...props} />,
    'own heading',
  );
}

/** Goes on to the doses, or back to the sleep if the form was cancelled. */
async function resumeAfterSleepForm(date: DateKey, place: Place): Promise<void> {
  const prepared = await prepareCheckIn(date);
  if (prepared.night) show(date, prepared, { ...place, stepKey: 'sleep' });
  else if (prepared.doses.length) show(date, prepared, { ...place, stepKey: 'doses' });
}

export const openCheckIn = (date: DateKey): Promise<void> =>
  prepareCheckIn(date).then((prepared) => show(date, prepared, { answers: {} }), showError);
