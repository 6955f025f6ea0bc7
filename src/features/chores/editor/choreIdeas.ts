import type { ChoreIconName } from '../ChoreIcon';

import type { Schemas } from '@/api/types';
import { translateMessage } from '@/i18n/translate';

export interface ChoreIdea {
  title: string;
  icon: ChoreIconName;
  tokens: number;
  recurrence: Schemas['Recurrence'];
}

const IDEAS = [
  { name: 'bed', icon: 'bed', tokens: 5, recurrence: 'daily', ages: [7, 16] },
  { name: 'toys', icon: 'toys', tokens: 5, recurrence: 'daily', ages: [7, 8] },
  { name: 'cook', icon: 'cooking', tokens: 30, recurrence: 'weekly', ages: [12, 16] },
  { name: 'dishwasher', icon: 'dishes', tokens: 5, recurrence: 'daily', ages: [9, 16] },
  { name: 'pet', icon: 'pet', tokens: 5, recurrence: 'daily', ages: [7, 11] },
  { name: 'table', icon: 'dishes', tokens: 5, recurrence: 'daily', ages: [7, 10] },
  { name: 'reading', icon: 'book', tokens: 5, recurrence: 'daily', ages: [7, 11] },
  { name: 'schoolBag', icon: 'bag', tokens: 5, recurrence: 'daily', ages: [7, 9] },
  { name: 'plants', icon: 'plant', tokens: 10, recurrence: 'weekly', ages: [7, 10] },
  { name: 'socks', icon: 'laundry', tokens: 10, recurrence: 'weekly', ages: [7, 8] },
  { name: 'room', icon: 'cleaning', tokens: 15, recurrence: 'weekly', ages: [9, 16] },
  { name: 'recycling', icon: 'recycling', tokens: 10, recurrence: 'weekly', ages: [9, 12] },
  { name: 'homework', icon: 'homework', tokens: 5, recurrence: 'daily', ages: [10, 16] },
  { name: 'bins', icon: 'bin', tokens: 10, recurrence: 'weekly', ages: [11, 16] },
  { name: 'vacuum', icon: 'cleaning', tokens: 20, recurrence: 'weekly', ages: [11, 16] },
  { name: 'dog', icon: 'pet', tokens: 10, recurrence: 'daily', ages: [12, 16] },
  { name: 'laundry', icon: 'laundry', tokens: 20, recurrence: 'weekly', ages: [12, 16] },
  { name: 'bathroom', icon: 'bath', tokens: 30, recurrence: 'weekly', ages: [13, 16] },
  { name: 'car', icon: 'car', tokens: 50, recurrence: 'once', ages: [11, 16] },
] as const;

const MIN_AGE = 7;
const MAX_AGE = 16;

export function listChoreIdeas(age: number): ChoreIdea[] {
  const clampedAge = Math.min(MAX_AGE, Math.max(MIN_AGE, age));
  return IDEAS.filter(({ ages }) => ages[0] <= clampedAge && clampedAge <= ages[1]).map(
    ({ name, icon, tokens, recurrence }) => ({
      title: translateMessage(`chores.idea.${name}`),
      icon,
      tokens,
      recurrence,
    }),
  );
}
