import { randomUUID } from 'node:crypto';

import { getButton } from './fixtures';

function postEntry(family, resource, body, child = family.children[0]) {
  return family.api.post(`/children/${child.id}/${resource}`, { id: randomUUID(), ...body });
}

export function recordGift(family, amount: number, account = 'everyday', sender = 'Gran') {
  return postEntry(family, 'gifts', { amount, account, sender });
}

export function recordSpend(family, amount: number, note = 'Comic') {
  return postEntry(family, 'spends', { amount, note });
}

export function recordTransfer(family, amount: number) {
  return postEntry(family, 'transfers', { amount, toAccount: 'savings' });
}

export function createGoal(family, name: string, target: number, icon = 'bike') {
  return postEntry(family, 'goals', { name, target, icon });
}

export async function runPayday(family, method = 'cash') {
  const { lines } = await family.api.get('/payday/preview');
  return family.api.post('/payday/runs', { id: randomUUID(), method, lines });
}

export function getBalance(page, account: 'everyday' | 'savings') {
  return page.getByTestId(`balance-${account}`).filter({ visible: true });
}

export function getGoal(page, name: string) {
  return page.getByTestId('goal').filter({ hasText: name, visible: true });
}

/** Opens Run Payday from Parent Home, through the countdown or the button. */
export function openPaydayPreview(page) {
  return getButton(page, /Payday/).click();
}
