import type { ReactNode } from 'react';

import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useIsLayoutCompact } from '@/ui/useIsLayoutCompact';

interface CelebrationRowProps {
  icon: ReactNode;
  title: string;
  subtitle?: string | null;
  /** What the child received, already formatted. */
  gain?: string;
}

/** A line of the breakdown below a celebration's figure. */
export function CelebrationRow({ icon, title, subtitle, gain }: CelebrationRowProps) {
  const isCompact = useIsLayoutCompact();
  return (
    <Row
      leading={!isCompact && icon}
      title={title}
      subtitle={subtitle}
      trailing={
        gain && (
          <Text variant="amountSmall" tone="success">
            {gain}
          </Text>
        )
      }
    />
  );
}
