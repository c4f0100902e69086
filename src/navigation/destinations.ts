import type { ComponentType } from 'react';

import type { IconName } from '../components/ui/Icon';
import type { Destination } from '../routes/routes';
import { BreatheScreen } from '../screens/breathe/BreatheScreen';
import { CrashesScreen } from '../screens/crashes/CrashesScreen';
import { GoalsScreen } from '../screens/goals/GoalsScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { JournalScreen } from '../screens/journal/JournalScreen';
import { LibrariesScreen } from '../screens/libraries/LibrariesScreen';
import { LogScreen } from '../screens/log/LogScreen';
import { MedicationsScreen } from '../screens/medications/MedicationsScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SleepScreen } from '../screens/sleep/SleepScreen';
import { TodayScreen } from '../screens/today/TodayScreen';

/** In the menu's order. Behind a function, a phone runs a screen's code only once it is opened. */
export const DESTINATIONS: Record<Destination, { icon: IconName; screen: () => ComponentType }> = {
  Today: { icon: 'sun', screen: () => TodayScreen },
  Log: { icon: 'list', screen: () => LogScreen },
  Crashes: { icon: 'cloud', screen: () => CrashesScreen },
  Sleep: { icon: 'moon', screen: () => SleepScreen },
  Medications: { icon: 'bell', screen: () => MedicationsScreen },
  Journal: { icon: 'edit-3', screen: () => JournalScreen },
  Goals: { icon: 'flag', screen: () => GoalsScreen },
  Breathe: { icon: 'wind', screen: () => BreatheScreen },
  Insights: { icon: 'bar-chart-2', screen: () => InsightsScreen },
  Reports: { icon: 'file-text', screen: () => ReportsScreen },
  Libraries: { icon: 'layers', screen: () => LibrariesScreen },
  Settings: { icon: 'settings', screen: () => SettingsScreen },
};

export const DESTINATION_NAMES = Object.keys(DESTINATIONS) as Destination[];

/** The menu's groups are daily logging, looking back and set-up. These begin the last two. */
export const AFTER_A_DIVIDER: readonly Destination[] = ['Insights', 'Libraries'];
