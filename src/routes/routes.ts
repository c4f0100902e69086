import {
  createNavigationContainerRef,
  type NavigatorScreenParams,
  type RouteProp,
  StackActions,
} from '@react-navigation/native';

import type {
  ActivityEntry,
  ActivityType,
  BreathSession,
  Crash,
  Goal,
  JournalEntry,
  Medication,
  SleepEntry,
  SymptomEntry,
  SymptomType,
} from '../domain/records/records';
import type { DayPlan } from '../domain/spoons/plans';
import type { DateKey, DateRange } from '../domain/time/days';
import type { WritingKind, WritingScope } from '../report/privateWriting';
import { insightsLeft, type InsightsView, showDay, showToday } from '../store/shownDay';
import { hideToast } from '../store/toast';

export type Destination =
  | 'Today'
  | 'Log'
  | 'Crashes'
  | 'Sleep'
  | 'Medications'
  | 'Journal'
  | 'Goals'
  | 'Breathe'
  | 'Insights'
  | 'Reports'
  | 'Libraries'
  | 'Settings';

export type DrawerRoutes = Record<Exclude<Destination, 'Insights'>, undefined> & {
  Insights: InsightsView | undefined;
};

export type PushedRoutes = {
  /** With no date, today. */
  ActivityPicker: { date?: DateKey };
  PlanForm: { plan: DayPlan };
  Favourites: object;
  HowIAm: object;
  ActivityEntryForm: { entry: ActivityEntry };
  SymptomEntryForm: { entry: SymptomEntry };
  ActivityTypeForm: { type?: ActivityType; name?: string };
  SymptomTypeForm: { type?: SymptomType };
  /** With a date, a new crash starts on that past day. */
  CrashForm: { crash?: Crash; date?: DateKey };
  CrashDetail: { id: string };
  SleepForm: {
    sleep?: SleepEntry;
    last?: Pick<SleepEntry, 'bedtime' | 'wake'>;
    wakeDate?: DateKey;
  };
  MedicationForm: { medication?: Medication };
  /** With `unanswered`, it lists only the doses that have no answer. */
  DoseHistory: { unanswered?: boolean };
  JournalEditor: { entry?: JournalEntry; draftId?: string };
  GoalForm: { goal?: Goal };
  Breathing: { session: BreathSession };
  ForFamily: object;
  Trend: { days: number; of: { symptomId: string } | 'sleep' | 'crashes' };
  Permissions: object;
  WritingChoices: { kind: WritingKind; scope: WritingScope };
  Spreadsheet: { range: DateRange };
};

export type StackRoutes = PushedRoutes & { Drawer: NavigatorScreenParams<DrawerRoutes> };

export interface ScreenProps<Name extends keyof PushedRoutes> {
  route: RouteProp<StackRoutes, Name>;
}

// A reference, so that sheets, which sit outside the navigator, can use it too.
export const navigationRef = createNavigationContainerRef<StackRoutes>();

export function open<Name extends keyof PushedRoutes>(
  name: Name,
  params: PushedRoutes[Name],
): void {
  if (navigationRef.getCurrentRoute()?.name === name) return;
  // An Undo left on screen would seem to belong to the new one.
  hideToast();
  navigationRef.dispatch(StackActions.push(name, params));
}

/** Shows a day on the home screen, from wherever the user is. */
export function openDay(date: DateKey, origin?: InsightsView): void {
  hideToast();
  showDay(date, origin);
  if (navigationRef.getCurrentRoute()?.name === 'Today') return;
  navigationRef.dispatch(StackActions.popTo('Drawer', { screen: 'Today' }));
}

/** Goes back to the view of Insights from which a day was opened. */
export function returnToInsights(): void {
  const params = insightsLeft() ?? undefined;
  hideToast();
  showToday();
  navigationRef.dispatch(StackActions.popTo('Drawer', { screen: 'Insights', params }));
}

export const isOnPushedScreen = (): boolean =>
  navigationRef.isReady() && (navigationRef.getRootState()?.index ?? 0) > 0;
