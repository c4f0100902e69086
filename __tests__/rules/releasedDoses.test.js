// Random edit histories, with the doses and adherence that the first release gave for them.
import { readFileSync } from 'node:fs';

import { adherenceOf } from '../../src/domain/medications/adherence';
import { dosesIn, isOpen } from '../../src/domain/medications/doses';
import { medicationEdits } from '../../src/domain/medications/medications';
import { edited, medicationDraft } from '../support/diaries';

const HISTORIES = JSON.parse(
  readFileSync('__tests__/fixtures/format-1/editHistories.json', 'utf8'),
);
const textOf = ({ date, time, slot, name, dose, status }) =>
  [date, time, slot, name, dose, status].join(' ');

test.each(HISTORIES)(
  'format 1 edits from $range.from keep every dose and the adherence',
  ({ diary, range, now, doses, adherence }) => {
    const moment = Date.parse(now);
    const replayed = dosesIn(diary, range, moment);
    expect(replayed.map(textOf)).toEqual(doses);
    expect(adherenceOf(replayed)).toEqual(adherence);

    const draft = medicationDraft('A', ['23:45'], { dose: '1 mg' }, diary.medications[0]);
    const history = (version) => dosesIn(version, range, moment).filter((dose) => !isOpen(dose));
    expect(history(edited(diary, medicationEdits(diary, draft, moment)))).toEqual(history(diary));
  },
);
