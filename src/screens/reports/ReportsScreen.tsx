import type { ReactElement } from 'react';

import { Screen } from '../../components/diary/Screen';
import { DateField } from '../../components/forms/DateField';
import { TextField } from '../../components/forms/TextField';
import { AfterFirstFrame } from '../../components/ui/AfterFirstFrame';
import { Button } from '../../components/ui/Button';
import { ChoiceChips } from '../../components/ui/chips';
import { ButtonRow, Section } from '../../components/ui/layout';
import { Segmented } from '../../components/ui/Segmented';
import { Hint } from '../../components/ui/Text';
import { REPORT_SHORTCUTS } from '../../domain/records/settings';
import { fullDate } from '../../domain/time/dateText';
import { DATE_IN_FUTURE } from '../../domain/time/typed';
import { useIsBusy } from '../../hooks/useForm';
import { overlongText, passagesFor } from '../../report/request';
import { useDiary } from '../../store/useDiary';
import { ContentChoices } from './ContentChoices';
import { PassageField } from './PassageField';
import { PrivateWriting } from './PrivateWriting';
import { asTyped, useReportForm } from './useReportForm';

const READERS = [
  ['family', 'For family'],
  ['clinician', 'For a clinician'],
] as const;
const SHORTCUTS = REPORT_SHORTCUTS.map((days) => [days, `Last ${days} days`] as const);

export function ReportsScreen(): ReactElement {
  const today = useDiary((state) => state.latestDate);
  const form = useReportForm();
  const isBusy = useIsBusy(form);
  const { draft, dates, range, choose } = form;
  const errors = { ...overlongText(draft), ...form.errors };
  const earlier = draft.typed ? undefined : draft.range;
  const footer = (
    <ButtonRow>
      <Button look="outline" label="Print" onPress={() => form.create('print')} />
      <Button
        look="main"
        label={isBusy ? 'Creating…' : 'Create PDF'}
        aria-busy={isBusy}
        onPress={() => form.create('share')}
      />
    </ButtonRow>
  );
  return (
    <Screen title="Reports" footer={footer}>
      <Segmented
        name="Reader"
        options={READERS}
        value={draft.reader}
        onChange={(reader) => choose({ reader })}
      />
      <Section title="Dates">
        <ChoiceChips
          name="Dates"
          options={SHORTCUTS}
          value={draft.typed ? null : draft.lastDays}
          onChange={(lastDays) => {
            form.set({ typed: null });
            choose({ lastDays, range: undefined });
          }}
        />
        {earlier && (
          <Button
            look="link"
            label={`Use ${fullDate(earlier.from)} to ${fullDate(earlier.to)} again`}
            onPress={() => form.typeDates(asTyped(earlier))}
          />
        )}
        <DateField
          label="Start date"
          today={today}
          value={dates.from}
          error={range ? undefined : errors.from}
          onChange={(from) => form.typeDates({ from })}
        />
        <DateField
          label="End date"
          today={today}
          value={dates.to}
          error={range ? undefined : errors.to}
          onChange={(to) => form.typeDates({ to })}
        />
        {range && range.to > today && <Hint>{`${DATE_IN_FUTURE} The report stops at today.`}</Hint>}
      </Section>
      <Button look="link" label="Export a spreadsheet" onPress={form.openSpreadsheet} />
      <AfterFirstFrame>
        <ContentChoices choices={draft} choose={choose} />
        {range && !draft.firstPageOnly && (
          <PrivateWriting scope={{ output: 'pdf', range, sections: draft.sections }} />
        )}
        <Section title="In your words (optional)">
          <TextField
            label="Name"
            value={draft.name}
            error={errors.name}
            onChange={(name) => choose({ name })}
          />
          {passagesFor(draft.reader).map((name) => (
            <PassageField
              key={name}
              name={name}
              value={draft[name]}
              error={errors[name]}
              onChange={(text) => choose({ [name]: text })}
            />
          ))}
        </Section>
      </AfterFirstFrame>
    </Screen>
  );
}
