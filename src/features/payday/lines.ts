import type { Family } from '@/auth/session';

import type { PaydayLine } from './queries';

/** Returns the lines in the order of the family's children, omitting those of deleted children. */
export function pairLinesWithChildren(lines: PaydayLine[], family: Family) {
  return family.children.flatMap((child) =>
    lines.filter((line) => line.childId === child.id).map((line) => ({ child, line })),
  );
}
