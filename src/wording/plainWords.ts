import type { Period } from '../domain/insights/period';
import { withoutBlanks } from '../domain/lists';
import { crashSentence } from './crashes';
import { energySentence } from './energy';
import { fatigueChangeSentence, fatigueSentence } from './fatigue';

/** A period in a few sentences. No praise, blame, cause or forecast. */
export const plainWords = (before: Period, period: Period): string[] =>
  withoutBlanks([
    crashSentence(period),
    fatigueSentence(period),
    fatigueChangeSentence(before, period),
    energySentence(period),
  ]);
