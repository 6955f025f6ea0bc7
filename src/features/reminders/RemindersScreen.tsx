import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';

import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { formatTime, formatWeekday } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { useServices } from '@/services/appServices';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ChipGroup } from '@/ui/Chip';
import { EmptyState, IconTiles } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { SwitchRow } from '@/ui/Row';
import { RowSkeleton } from '@/ui/RowSkeleton';
import { Screen } from '@/ui/Screen';
import { Stepper } from '@/ui/Stepper';

import {
  useReminderPermission,
  useReminderRecipient,
  useReminderSettings,
  useSaveReminderSettings,
} from './queries';
import { PRESET_MINUTES, type ReminderSettings } from './reminderSettings';

const MINUTE_OF_DAY_RANGE = { minimum: 6 * 60, maximum: 21 * 60, step: 15 };
const PRESET_NAMES = ['morning', 'afternoon', 'evening'] as const;

function formatMinuteOfDay(minuteOfDay: number): string {
  return formatTime(minuteOfDay * 60_000, 'UTC');
}

export function RemindersScreen() {
  const { role } = useReminderRecipient();
  const settingsQuery = useReminderSettings();
  return (
    <Screen title={translateMessage('reminders.title')}>
      <EmptyState
        illustration={<IconTiles icons={[CalendarDays, Bell, Clock]} />}
        title={translateMessage(`reminders.${role}.heading`)}
        message={translateMessage(`reminders.${role}.explanation`)}
      />
      <QueryBoundary query={settingsQuery} fallback={<RowSkeleton rowCount={1} />}>
        {(settings) => <ReminderForm savedSettings={settings} />}
      </QueryBoundary>
    </Screen>
  );
}

function ReminderForm({ savedSettings }: { savedSettings: ReminderSettings }) {
  const { role, paydayWeekday } = useReminderRecipient();
  const saveSettings = useSaveReminderSettings();
  const { isEnabled, minuteOfDay } = saveSettings.isPending
    ? saveSettings.variables
    : savedSettings;
  const changeTime = (value: number) => saveSettings.mutate({ isEnabled, minuteOfDay: value });
  const schedule = translateMessage(`reminders.${role}.schedule`, {
    time: formatMinuteOfDay(minuteOfDay),
    weekday: formatWeekday(paydayWeekday),
  });
  return (
    <>
      <Card>
        <SwitchRow
          title={translateMessage(`reminders.${role}.switch`)}
          subtitle={isEnabled ? schedule : translateMessage('reminders.off')}
          value={isEnabled}
          onChange={(value) => saveSettings.mutate({ isEnabled: value, minuteOfDay })}
        />
      </Card>
      {saveSettings.isError && (
        <Notice variant="error" message={translateMessage('reminders.failed')} />
      )}
      {savedSettings.isEnabled && <PermissionWarning />}
      {isEnabled && (
        <>
          <ChipGroup
            layout="stretch"
            label={translateMessage('reminders.preset')}
            options={PRESET_NAMES.map((name) => ({
              value: PRESET_MINUTES[name],
              label: translateMessage(`reminders.preset.${name}`),
            }))}
            value={minuteOfDay}
            onChange={changeTime}
          />
          <Stepper
            label={translateMessage('reminders.time')}
            value={minuteOfDay}
            {...MINUTE_OF_DAY_RANGE}
            formatValue={formatMinuteOfDay}
            onChange={changeTime}
          />
        </>
      )}
    </>
  );
}

function PermissionWarning() {
  const { reminders } = useServices();
  if (useReminderPermission().data !== false) return null;
  return (
    <>
      <Notice variant="error" icon={BellOff} message={translateMessage('reminders.blocked')} />
      <Button
        label={translateMessage('reminders.openSettings')}
        variant="outline"
        size="medium"
        onPress={() => void reminders.openSystemSettings()}
      />
    </>
  );
}
