import type { Schemas } from '@/api/types';
import type { IsoDate } from '@/i18n/dates';
import type { QueuedCompletion } from '@/offline/queuedItems';

type Agenda = Schemas['ChoreAgenda'];
type Occurrence = Schemas['ChoreOccurrence'];

/** An occurrence as the child's device knows it, which includes the offline queue. */
export interface ChoreItem extends Omit<Occurrence, 'state'> {
  state: Occurrence['state'] | 'queued' | 'refused';
  queuedCompletion?: QueuedCompletion;
}

/** Lists today's items and unsettled earlier ones. `agenda` may have been cached days ago. */
export function buildChoreItems(
  agenda: Agenda,
  queuedCompletions: QueuedCompletion[],
  today: IsoDate,
  currentTime: number,
): ChoreItem[] {
  const items: ChoreItem[] = agenda.occurrences.filter(
    (occurrence) => occurrence.date === today || isUnsettled(occurrence, currentTime),
  );
  for (const { chore, dates } of agenda.upcoming) {
    if (dates.includes(today) && !findChoreItem(items, chore.id, today)) {
      items.push(createOpenItem(chore, today));
    }
  }
  return queuedCompletions.reduce(
    (mergedItems, completion) => mergeQueuedCompletion(mergedItems, completion, agenda),
    items,
  );
}

/** A once-only chore has a single item, whatever its date. */
export function findChoreItem(
  items: ChoreItem[],
  choreId: string,
  date: IsoDate,
): ChoreItem | undefined {
  return items.find(
    (item) => item.chore.id === choreId && (item.date === date || item.chore.recurrence === 'once'),
  );
}

export function isDone({ state }: ChoreItem): boolean {
  return state === 'queued' || state === 'pending' || state === 'approved';
}

export function canSubmit({ state, retryUntil }: ChoreItem): boolean {
  return state === 'open' || (state === 'rejected' && retryUntil !== null);
}

function isUnsettled({ state, retryUntil }: Occurrence, currentTime: number): boolean {
  if (state !== 'rejected') return state === 'pending';
  return retryUntil === null || Date.parse(retryUntil) > currentTime;
}

function createOpenItem(chore: Occurrence['chore'], date: IsoDate): ChoreItem {
  return {
    chore,
    date,
    state: 'open',
    completionId: null,
    photoId: null,
    note: null,
    retryUntil: null,
    takenByChildId: null,
  };
}

function mergeQueuedCompletion(
  items: ChoreItem[],
  completion: QueuedCompletion,
  agenda: Agenda,
): ChoreItem[] {
  const item = findChoreItem(items, completion.choreId, completion.date);
  if (item?.completionId === completion.id) return items;
  const queuedItem: ChoreItem = {
    ...createOpenItem(item?.chore ?? getQueuedChore(completion, agenda), completion.date),
    state: completion.refusal ? 'refused' : 'queued',
    queuedCompletion: completion,
  };
  return item
    ? items.map((other) => (other === item ? queuedItem : other))
    : [...items, queuedItem];
}

/** A chore that has left the agenda is known only by the title that the queue kept. */
function getQueuedChore({ choreId, title }: QueuedCompletion, agenda: Agenda): Occurrence['chore'] {
  const entry = [...agenda.occurrences, ...agenda.upcoming].find(
    ({ chore }) => chore.id === choreId,
  );
  return (
    entry?.chore ?? {
      id: choreId,
      title,
      icon: 'star',
      tokens: 0,
      recurrence: 'daily',
      sharing: 'everyone',
      timeOfDay: 'any_time',
      isPhotoRequired: false,
    }
  );
}
