import { distinct, toggled } from '../domain/lists';
import { put } from '../domain/records/edits';
import { checked } from '../domain/records/fields';
import {
  type HowIAmChoices,
  type HowIAmFact,
  howIAmSchema,
  phrase,
} from '../domain/records/settings';
import { failingAs } from '../files/failingAs';
import { files } from '../files/files';
import { change, type Undo } from './diaryStore';
import { useSetting } from './settings';
import { clearFailure, showError, showToast } from './toast';

const FIRST_CHOICES = howIAmSchema.parse({});

export const useHowIAmChoices = (): HowIAmChoices => useSetting('howIAm') ?? FIRST_CHOICES;

const changeChoices = (edit: (choices: HowIAmChoices) => Partial<HowIAmChoices>): Promise<Undo> =>
  change(({ settings }) => {
    const choices = settings.howIAm ?? FIRST_CHOICES;
    return [put('settings', { ...settings, howIAm: { ...choices, ...edit(choices) } })];
  });

export const toggleFact = (fact: HowIAmFact): Promise<Undo> =>
  changeChoices(({ facts }) => ({ facts: toggled(facts, fact) }));

export const togglePhrase = (words: string): Promise<Undo> =>
  changeChoices(({ phrases }) => ({ phrases: toggled(phrases, words) }));

/** It goes on the card at once. */
export const addOwnPhrase = (typed: string): Promise<Undo> =>
  changeChoices(({ phrases, ownPhrases }) => {
    const words = checked(phrase, typed.trim());
    return { phrases: distinct([...phrases, words]), ownPhrases: distinct([...ownPhrases, words]) };
  });

export const deleteOwnPhrase = (words: string): Promise<Undo> =>
  changeChoices(({ phrases, ownPhrases }) => ({
    phrases: phrases.filter((other) => other !== words),
    ownPhrases: ownPhrases.filter((other) => other !== words),
  }));

/** Gives nothing to wait for, since the share sheet may never answer. */
export function shareAsText(text: string): void {
  clearFailure();
  failingAs("Couldn't share — try again", () => files.shareText(text)).then((outcome) => {
    if (outcome === 'copied') showToast('Copied, ready to paste');
  }, showError);
}
