import type { Schemas } from '@/api/types';
import { translateMessage } from '@/i18n/translate';

export interface ChoreIdea {
  title: string;
  tokens: number;
  recurrence: Schemas['Recurrence'];
}

const IDEAS = [
  { name: 'bed', tokens: 5, recurrence: 'daily', ages: [7, 16] },
  { name: 'toys', tokens: 5, recurrence: 'daily', ages: [7, 8] },
  { name: 'cook', tokens: 30, recurrence: 'weekly', ages: [12, 16] },
  { name: 'dishwasher', tokens: 5, recurrence: 'daily', ages: [9, 16] },
  { name: 'pet', tokens: 5, recurrence: 'daily', ages: [7, 11] },
  { name: 'table', tokens: 5, recurrence: 'daily', ages: [7, 10] },
  { name: 'reading', tokens: 5, recurrence: 'daily', ages: [7, 11] },
  { name: 'schoolBag', tokens: 5, recurrence: 'daily', ages: [7, 9] },
  { name: 'plants', tokens: 10, recurrence: 'weekly', ages: [7, 10] },
  { name: 'socks', tokens: 10, recurrence: 'weekly', ages: [7, 8] },
  { name: 'room', tokens: 15, recurrence: 'weekly', ages: [9, 16] },
  { name: 'recycling', tokens: 10, recurrence: 'weekly', ages: [9, 12] },
  { name: 'homework', tokens: 5, recurrence: 'daily', ages: [10, 16] },
  { name: 'bins', tokens: 10, recurrence: 'weekly', ages: [11, 16] },
  { name: 'vacuum', tokens: 20, recurrence: 'weekly', ages: [11, 16] },
  { name: 'dog', tokens: 10, recurrence: 'daily', ages: [12, 16] },
  { name: 'laundry', tokens: 20, recurrence: 'weekly', ages: [12, 16] },
  { name: 'bathroom', tokens: 30, recurrence: 'weekly', ages: [13, 16] },
  { name: 'car', tokens: 50, recurrence: 'once', ages: [11, 16] },
] as const;

const MIN_AGE = 7;
const MAX_AGE = 16;

export function listChoreIdeas(age: number): ChoreIdea[] {
  const clampedAge = Math.min(MAX_AGE, Math.max(MIN_AGE, age));
  return IDEAS.filter(({ ages }) => ages[0] <= clampedAge && clampedAge <= ages[1]).map(
    ({ name, tokens, recurrence }) => ({
      title: translateMessage(`chores.idea.${name}`),
      tokens,
      recurrence,
    }),
  );
}
