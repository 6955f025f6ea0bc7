import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';

import { useTalkRequest } from './useTalkRequest';

interface TalkRequestSheetProps {
  profileId: string;
  onClose: () => void;
}

export function TalkRequestSheet({ profileId, onClose }: TalkRequestSheetProps) {
  const { parents, hasFailed, mutation } = useTalkRequest(profileId);

  if (mutation.isSuccess) {
    const message = translateMessage('help.told', { name: mutation.variables.displayName });
    return (
      <Sheet title={translateMessage('help.toldTitle')} onClose={onClose}>
        <Notice variant="success" message={message} />
        <Button label={translateMessage('common.done')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={translateMessage(hasFailed ? 'help.notSentTitle' : 'help.pickTitle')}
      onClose={onClose}
    >
      {hasFailed ? (
        <>
          <Text role="alert">{translateMessage('help.notSent')}</Text>
          <Card tint="yellow">
            <Text variant="title" className="py-6 text-center">
              {translateMessage('help.showCard')}
            </Text>
          </Card>
        </>
      ) : (
        <Text tone="secondary">{translateMessage('help.pickMessage')}</Text>
      )}
      {!parents && !hasFailed && <Skeleton heights={[56]} />}
      {parents?.map((parent) => (
        <Button
          key={parent.id}
          variant={hasFailed ? 'outline' : 'primary'}
          label={translateMessage('help.pick', { name: parent.displayName })}
          isLoading={mutation.isPending && mutation.variables.id === parent.id}
          disabled={mutation.isPending}
          onPress={() => mutation.mutate(parent)}
        />
      ))}
    </Sheet>
  );
}
