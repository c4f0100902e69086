import { sum } from '../lists';
import type { BreathSession } from './records';

export type Pattern = BreathSession['pattern'];

interface Phase {
  label: string;
  seconds: number;
  /** How full the lungs are when it ends, from 0 to 1. */
  to: number;
}

const breatheIn: Phase = { label: 'Breathe in', seconds: 4, to: 1 };
const breatheOut = (seconds: number): Phase => ({ label: 'Breathe out', seconds, to: 0 });
const hold = (seconds: number, to: number): Phase => ({ label: 'Hold', seconds, to });

export const PATTERNS: Record<Pattern, { name: string; phases: Phase[] }> = {
  box: { name: 'Box', phases: [breatheIn, hold(4, 1), breatheOut(4), hold(4, 0)] },
  '478': { name: '4-7-8', phases: [breatheIn, hold(7, 1), breatheOut(8)] },
  '46': { name: '4-6', phases: [breatheIn, breatheOut(6)] },
};

export interface BreathMoment {
  label: string;
  to: number;
  /** Milliseconds into the session at which this phase ends. */
  endsAt: number;
}

export function phaseAt(pattern: Pattern, elapsed: number): BreathMoment {
  const { phases } = PATTERNS[pattern];
  const cycle = sum(phases.map((phase) => phase.seconds)) * 1000;
  let endsAt = elapsed - (elapsed % cycle);
  for (const { label, seconds, to } of phases) {
    endsAt += seconds * 1000;
    if (elapsed < endsAt) return { label, to, endsAt };
  }
  throw new RangeError('Elapsed time must be a number.');
}
