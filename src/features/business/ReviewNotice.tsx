import type { ComponentProps } from 'react';

import { translateMessage } from '@/i18n/translate';
import { Notice } from '@/ui/Notice';

type ReviewNoticeProps = ComponentProps<typeof Notice> & { note: string | null };

/** A notice that ends with the parent's note, if there is one. */
export function ReviewNotice({ message, note, ...noticeProps }: ReviewNoticeProps) {
  const fullMessage = note ? `${message}\n${translateMessage('business.note', { note })}` : message;
  return <Notice {...noticeProps} message={fullMessage} />;
}
