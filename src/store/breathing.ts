import type { Pattern } from '../domain/records/breathing';
import { freshId, put } from '../domain/records/edits';
import type { BreathSession } from '../domain/records/records';
import { stampAt } from '../domain/time/days';
import { save, type Undo } from './diaryStore';

/** Saved as it starts, so that it is recorded however it ends. */
export async function startBreathing(pattern: Pattern, minutes: number): Promise<BreathSession> {
  const session = { id: freshId(), pattern, minutes, at: stampAt(Date.now()), completed: false };
  await save(put('breathSessions', session));
  return session;
}

export const completeBreathing = (session: BreathSession): Promise<Undo> =>
  save(put('breathSessions', { ...session, completed: true }));
