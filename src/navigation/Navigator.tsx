import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';
import { type MD3Theme, useTheme } from 'react-native-paper';

import { navigationRef, type StackRoutes } from '../routes/routes';
import { BreathingScreen } from '../screens/breathe/BreathingScreen';
import { CrashDetailScreen } from '../screens/crashes/CrashDetailScreen';
import { CrashForm } from '../screens/crashes/CrashForm';
import { GoalForm } from '../screens/goals/GoalForm';
import { HowIAmScreen } from '../screens/howIAm/HowIAmScreen';
import { ForFamilyScreen } from '../screens/insights/ForFamilyScreen';
import { TrendScreen } from '../screens/insights/TrendScreen';
import { JournalEditor } from '../screens/journal/JournalEditor';
import { ActivityTypeForm } from '../screens/libraries/ActivityTypeForm';
import { SymptomTypeForm } from '../screens/libraries/SymptomTypeForm';
import { ActivityEntryForm } from '../screens/log/ActivityEntryForm';
import { SymptomEntryForm } from '../screens/log/SymptomEntryForm';
import { DoseHistoryScreen } from '../screens/medications/DoseHistoryScreen';
import { MedicationForm } from '../screens/medications/MedicationForm';
import { SpreadsheetScreen } from '../screens/reports/SpreadsheetScreen';
import { WritingChoicesScreen } from '../screens/reports/WritingChoicesScreen';
import { PermissionsScreen } from '../screens/settings/PermissionsScreen';
import { SleepForm } from '../screens/sleep/SleepForm';
import { ActivityPickerScreen } from '../screens/today/ActivityPickerScreen';
import { FavouritesScreen } from '../screens/today/FavouritesScreen';
import { PlanForm } from '../screens/today/PlanForm';
import { MenuDrawer } from './MenuDrawer';

const Stack = createNativeStackNavigator<StackRoutes>();

// A short fade: sliding screens are hard on people with motion sensitivity.
const OPTIONS = { headerShown: false, animation: 'fade', animationDuration: 150 } as const;
const TITLE = { enabled: false };

const navigationTheme = ({ dark, colors }: MD3Theme): Theme => ({
  ...DarkTheme,
  dark,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.onSurface,
    border: colors.outlineVariant,
    notification: colors.error,
  },
});

export function Navigator(): ReactElement {
  const paper = useTheme();
  const theme = useMemo(() => navigationTheme(paper), [paper]);
  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={TITLE}>
      <Stack.Navigator screenOptions={OPTIONS}>
        <Stack.Screen name="Drawer" component={MenuDrawer} />
        <Stack.Screen name="ActivityPicker" getComponent={() => ActivityPickerScreen} />
        <Stack.Screen name="PlanForm" getComponent={() => PlanForm} />
        <Stack.Screen name="Favourites" getComponent={() => FavouritesScreen} />
        <Stack.Screen name="HowIAm" getComponent={() => HowIAmScreen} />
        <Stack.Screen name="ActivityEntryForm" getComponent={() => ActivityEntryForm} />
        <Stack.Screen name="SymptomEntryForm" getComponent={() => SymptomEntryForm} />
        <Stack.Screen name="ActivityTypeForm" getComponent={() => ActivityTypeForm} />
        <Stack.Screen name="SymptomTypeForm" getComponent={() => SymptomTypeForm} />
        <Stack.Screen name="CrashForm" getComponent={() => CrashForm} />
        <Stack.Screen name="CrashDetail" getComponent={() => CrashDetailScreen} />
        <Stack.Screen name="SleepForm" getComponent={() => SleepForm} />
        <Stack.Screen name="MedicationForm" getComponent={() => MedicationForm} />
        <Stack.Screen name="DoseHistory" getComponent={() => DoseHistoryScreen} />
        <Stack.Screen name="JournalEditor" getComponent={() => JournalEditor} />
        <Stack.Screen name="GoalForm" getComponent={() => GoalForm} />
        <Stack.Screen name="Breathing" getComponent={() => BreathingScreen} />
        <Stack.Screen name="ForFamily" getComponent={() => ForFamilyScreen} />
        <Stack.Screen name="Trend" getComponent={() => TrendScreen} />
        <Stack.Screen name="Permissions" getComponent={() => PermissionsScreen} />
        <Stack.Screen name="WritingChoices" getComponent={() => WritingChoicesScreen} />
        <Stack.Screen name="Spreadsheet" getComponent={() => SpreadsheetScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
