import { higherIsBetter, ratingText, scaleEnds } from '../domain/records/libraries';
import type { Rating } from '../domain/records/ratings';
import type { Posture, SymptomType } from '../domain/records/records';

export const POSTURE_NAMES: Record<Posture, string> = {
  lying: 'Lying',
  sitting: 'Sitting',
  standing: 'Standing',
};

const PEM_MEANS = 'Post-exertional malaise: feeling worse after effort. ';

export const scaleHint = (type: SymptomType): string =>
  (type.key === 'pem' ? PEM_MEANS : '') + scaleEnds(higherIsBetter(type));

/** `7`, or `72 bpm lying`. */
export function readingText(type: SymptomType | undefined, { value, posture }: Rating): string {
  return posture ? `${ratingText(type, value)} ${posture}` : ratingText(type, value);
}

export const loggedText = (type: SymptomType, rating: Rating): string =>
  `Logged ${type.name}: ${readingText(type, rating)}`;

export const STANDING_OFFER =
  'The lying reading is saved. You can add a standing one, or leave it.';

export const TIMED_RATINGS_STAY =
  'This day already has a timed rating. A new one is added beside it, and Log can change either.';
