import { schedulesOf, slotsOf } from '../../domain/medications/doses';
import type { Diary, DoseEvent } from '../../domain/records/records';
import { clockIn, dateIn, momentOf } from '../../domain/time/days';

/** Gives an event with no slot to the clock time written in it. */
export function slotFiller(diary: Diary): (event: DoseEvent) => DoseEvent {
  const slotsByMedication = new Map(
    diary.medications.map((medication) => [
      medication.id,
      [medication, ...schedulesOf(diary, medication)].flatMap(slotsOf),
    ]),
  );
  return (event) => {
    if (event.slot || event.asNeeded) return event;
    const slots = slotsByMedication.get(event.medicationId) ?? [];
    if (!slots.length) return { ...event, asNeeded: true };
    const date = dateIn(event.scheduledAt);
    const clock = clockIn(event.scheduledAt);
    const match =
      slots.find(({ time }) => time === clock) ??
      slots.find(({ time }) => momentOf(date, time) === Date.parse(event.scheduledAt));
    return { ...event, slot: match?.slot ?? clock };
  };
}
