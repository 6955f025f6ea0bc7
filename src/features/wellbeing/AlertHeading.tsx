import type { ReactNode } from 'react';

import type { Schemas } from '@/api/types';
import { useFamily, useToday } from '@/auth/session';
import { useChild } from '@/features/shared/children';
import { convertToLocalDate, formatRelativeDate, formatTime } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { Avatar } from '@/ui/Avatar';
import { Row } from '@/ui/Row';

/** Returns a function that formats a timestamp as "Today, 16:05" in the family's time zone. */
export function useAlertTimeFormatter() {
  const { timeZone } = useFamily();
  const today = useToday();
  return (time: string) =>
    translateMessage('alerts.time', {
      date: formatRelativeDate(convertToLocalDate(time, timeZone), today),
      time: formatTime(time, timeZone),
    });
}

interface AlertHeadingProps {
  alert: Schemas['AlertSummary'];
  trailing?: ReactNode;
}

export function AlertHeading({ alert, trailing }: AlertHeadingProps) {
  const child = useChild(alert.childId);
  const formatAlertTime = useAlertTimeFormatter();
  if (!child) return null;
  return (
    <Row
      leading={<Avatar name={child.avatar} />}
      title={translateMessage(`alerts.title.${alert.kind}`, { name: child.name })}
      subtitle={formatAlertTime(alert.createdAt)}
      trailing={trailing}
    />
  );
}
