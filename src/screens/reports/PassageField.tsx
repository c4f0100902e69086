import type { ReactElement } from 'react';

import { TextField } from '../../components/forms/TextField';
import { Chip } from '../../components/ui/chips';
import { Stack, Wrap } from '../../components/ui/layout';
import { fits } from '../../domain/records/fields';
import { PASSAGE_LIMIT } from '../../domain/records/settings';

const PASSAGES = {
  whatHelps: {
    label: 'What helps',
    suggestions: [
      'A message instead of a call',
      'Short visits, one person at a time',
      'Plans that are easy to cancel',
      'Help with meals and shopping',
    ],
  },
  duringCrash: {
    label: 'During a crash',
    suggestions: [
      'A dark, quiet room',
      'Food and water left by the bed',
      'Only yes-or-no questions',
      'No need for me to reply',
    ],
  },
  toDiscuss: {
    label: 'What I want to discuss',
    suggestions: [
      'My crashes',
      'Sleep',
      'Pain',
      'Dizziness on standing',
      'My medications',
      'Support at home or work',
    ],
  },
};

export type PassageName = keyof typeof PASSAGES;

interface Props {
  name: PassageName;
  value: string;
  error?: string;
  onChange: (text: string) => void;
}

/** Text in the user's own words, with suggestions to tap when typing is hard. */
export function PassageField({ name, ...field }: Props): ReactElement {
  const { label, suggestions } = PASSAGES[name];
  const textWith = (suggestion: string): string =>
    `${field.value.trimEnd()}\n${suggestion}`.trimStart();
  return (
    <Stack>
      <TextField label={label} multiline {...field} />
      <Wrap>
        {suggestions
          .filter(
            (suggestion) =>
              !field.value.includes(suggestion) && fits(textWith(suggestion), PASSAGE_LIMIT),
          )
          .map((suggestion) => (
            <Chip
              key={suggestion}
              icon="plus"
              label={suggestion}
              onPress={() => field.onChange(textWith(suggestion))}
            />
          ))}
      </Wrap>
    </Stack>
  );
}
