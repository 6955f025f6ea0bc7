import { use } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/network';
import { ActiveProfileContext } from '@/auth/profileHooks';
import { useOptionalFamily } from '@/auth/session';
import { translateMessage } from '@/i18n/translate';
import { Button, type ButtonProps } from '@/ui/Button';
import { Text } from '@/ui/Text';

export interface WriteOptions {
  worksOffline?: boolean;
  worksWhenLapsed?: boolean;
}

/** Returns why a write is unavailable right now, in the user's words, or null if it is available. */
export function useWriteRestriction({ worksOffline, worksWhenLapsed }: WriteOptions = {}):
  string | null {
  const isLapsed = useOptionalFamily()?.isLapsed;
  const role = use(ActiveProfileContext)?.role ?? 'parent';
  const isOnline = useIsOnline();
  if (isLapsed && !worksWhenLapsed) return translateMessage(`common.restriction.lapsed.${role}`);
  return isOnline || worksOffline ? null : translateMessage('common.restriction.offline');
}

/** A button that is disabled, with the reason below it, while offline or lapsed. */
export function WriteButton({
  worksOffline,
  worksWhenLapsed,
  className = '',
  ...buttonProps
}: ButtonProps & WriteOptions) {
  const restriction = useWriteRestriction({ worksOffline, worksWhenLapsed });
  return (
    <View className={`gap-1.5 ${className}`}>
      <Button {...buttonProps} disabled={buttonProps.disabled || restriction !== null} />
      {restriction && (
        <Text variant="secondary" maxFontSizeMultiplier={1.4} className="text-center">
          {restriction}
        </Text>
      )}
    </View>
  );
}
