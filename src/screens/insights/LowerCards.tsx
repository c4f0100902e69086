import { memo, type ReactElement } from 'react';

import type { Period } from '../../domain/insights/period';
import { CrashPatternCard } from './CrashPatternCard';
import { OverBudgetCard } from './OverBudgetCard';
import { SleepCard } from './SleepCard';
import { TrendCards } from './TrendCards';
import { WeeksCard } from './WeeksCard';

export const LowerCards = memo(function LowerCards({ period }: { period: Period }): ReactElement {
  return (
    <>
      <SleepCard period={period} />
      <OverBudgetCard />
      <CrashPatternCard period={period} />
      <WeeksCard period={period} />
      <TrendCards period={period} />
    </>
  );
});
