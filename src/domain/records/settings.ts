import * as z from 'zod/mini';

import { clock, date, filledText, flag, listOf, oneOf, stamp, text, whole } from './fields';

export const BUDGET = { min: 1, max: 50, default: 12 };
export const THEME_NAMES = ['dusk', 'night', 'mist'] as const;
export const SNOOZE_MINUTES = [10, 30, 60] as const;
export const READERS = ['family', 'clinician'] as const;
export const REPORT_SHORTCUTS = [14, 30, 90] as const;
export const FIGURE_SECTIONS = ['budget', 'symptoms', 'crashes', 'sleep', 'adherence'] as const;
export const PASSAGE_LIMIT = 400;

export const budget = whole(BUDGET.min, BUDGET.max);
/** Longer than a report accepts, so that text is kept while it is being shortened. */
const passage = z._default(text(10_000), '');

const reportChoicesSchema = z.object({
  reader: z._default(oneOf(READERS), 'family'),
  sections: z._default(listOf(oneOf(FIGURE_SECTIONS), 5), () => [...FIGURE_SECTIONS]),
  /** Used when no fixed range is kept, so that a repeat report ends today. */
  lastDays: z._default(oneOf(REPORT_SHORTCUTS), 30),
  range: z.optional(z.object({ from: date, to: date })),
  firstPageOnly: z.optional(flag),
  name: passage,
  whatHelps: passage,
  duringCrash: passage,
  toDiscuss: passage,
});

export const HOW_I_AM_FACTS = ['crash', 'spoons', 'fatigue'] as const;
export const OWN_PHRASES = { most: 12, length: 200 };

export const phrase = filledText(OWN_PHRASES.length, 'Write a few words.');

export const howIAmSchema = z.object({
  facts: z._default(listOf(oneOf(HOW_I_AM_FACTS), 3), () => [...HOW_I_AM_FACTS]),
  /** Those on the card, ready-made or the user's own, in the order that they were picked. */
  phrases: z._default(listOf(phrase, 50), () => []),
  ownPhrases: z._default(listOf(phrase, OWN_PHRASES.most), () => []),
});

export const settingsSchema = z.object(
  {
    defaultBudget: budget,
    warnNegative: z._default(flag, true),
    reminderSound: z._default(flag, false),
    onboarded: z._default(flag, true),
    disclaimerAcceptedAt: z.optional(stamp),
    theme: z._default(oneOf(THEME_NAMES), 'dusk'),
    dayStartsAt: z._default(
      clock.check(z.refine((time) => time <= '12:00', 'Choose a time from midnight to noon.')),
      '00:00',
    ),
    remindersOn: z._default(flag, true),
    namesInReminders: z._default(flag, false),
    snoozeMinutes: z._default(oneOf(SNOOZE_MINUTES), 10),
    backupPreparedAt: z.optional(stamp),
    report: z.prefault(reportChoicesSchema, {}),
    howIAm: z.optional(howIAmSchema),
  },
  'Use an object.',
);

export type Settings = z.infer<typeof settingsSchema>;
export type ReportChoices = Settings['report'];
export type HowIAmChoices = z.infer<typeof howIAmSchema>;
export type HowIAmFact = (typeof HOW_I_AM_FACTS)[number];
export type ThemeName = Settings['theme'];

export const FIRST_RUN_SETTINGS: Settings = settingsSchema.parse({
  defaultBudget: BUDGET.default,
  onboarded: false,
});
