import type { Schemas } from '@/api/types';

export function createChoreSummary(overrides = {}): Schemas['ChoreSummary'] {
  return {
    id: 'chore-id',
    title: 'Make your bed',
    icon: 'bed',
    tokens: 20,
    recurrence: 'daily',
    sharing: 'everyone',
    timeOfDay: 'any_time',
    isPhotoRequired: false,
    ...overrides,
  };
}

export function createOccurrence(overrides = {}): Schemas['ChoreOccurrence'] {
  return {
    chore: createChoreSummary(),
    date: '2027-01-11',
    state: 'open',
    completionId: null,
    photoId: null,
    note: null,
    retryUntil: null,
    takenByChildId: null,
    ...overrides,
  };
}
