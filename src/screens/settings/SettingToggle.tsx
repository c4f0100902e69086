import type { ReactElement } from 'react';

import { Toggle } from '../../components/ui/Toggle';
import { changeSettings, useSetting } from '../../store/settings';
import { attempt } from '../../store/toast';

interface Props {
  setting: 'warnNegative' | 'remindersOn' | 'reminderSound' | 'namesInReminders';
  title: string;
  detail?: string;
  onTurnedOn?: () => unknown;
}

export function SettingToggle({ setting, onTurnedOn, ...text }: Props): ReactElement {
  const onChange = async (on: boolean): Promise<void> => {
    const isSaved = await attempt(changeSettings({ [setting]: on }));
    if (isSaved && on) await onTurnedOn?.();
  };
  return <Toggle {...text} value={useSetting(setting)} onChange={onChange} />;
}
