import { randomUUID } from 'node:crypto';

import { getDate } from './family';
import { runSql } from './server';

/** Creates a daily 20-token chore for the first child, unless `fields` says otherwise. */
export function createChore(family, fields = {}) {
  return family.api.post('/chores', {
    id: randomUUID(),
    title: 'Make your bed',
    icon: 'bed',
    tokens: 20,
    childIds: [family.children[0].id],
    ...fields,
  });
}

/** Makes the chore `dayCount` days old, so that it can be done on past dates. */
export function backdateChore(chore, dayCount: number) {
  return runSql('UPDATE chore SET start_date = :date WHERE id = :id', {
    id: chore.id,
    date: getDate(-dayCount),
  });
}

export function submitCompletion(child, chore, fields = {}) {
  const body = { id: randomUUID(), choreId: chore.id, date: getDate(), ...fields };
  return child.api.post('/completions', body);
}

export function approveCompletion(family, completion, note = '') {
  return family.api.post(`/completions/${completion.id}/approve`, { note });
}

export function rejectCompletion(family, completion, note = '') {
  return family.api.post(`/completions/${completion.id}/reject`, { note });
}

/** Gives the child `tokens` (at most 500) through an approved once-only chore. */
export async function earnTokens(family, child, tokens: number) {
  const fields = { title: 'Wash the car', icon: 'car', recurrence: 'once', childIds: [child.id] };
  const chore = await createChore(family, { ...fields, tokens });
  return approveCompletion(family, await submitCompletion(child, chore));
}

/** The row of Child Home's list that has `title`. */
export function getChoreRow(page, title: string) {
  return page.getByTestId('chore-row').filter({ hasText: title, visible: true });
}

export function getApprovalCard(page, title: string) {
  return page.getByTestId('approval-card').filter({ hasText: title, visible: true });
}

export function openChoreDetail(page, title: string) {
  return getChoreRow(page, title).getByRole('button').first().click();
}
