import { randomUUID } from 'node:crypto';

import { getDate } from './family';
import { expect, getButton, getField, getText, openTab } from './fixtures';
import { takePhoto } from './media';

export function createMemory(child, text: string, overrides = {}) {
  const body = { id: randomUUID(), kind: 'gratitude', date: getDate(), text };
  return child.api.post('/memories', { ...body, ...overrides });
}

export async function listMemories(child) {
  return (await child.api.get('/memories')).items;
}

/** Adds a gratitude through the child's screens, and returns to the Memory Jar. */
export async function addMemory(page, text: string, { hasPhoto = false } = {}) {
  await openTab(page, 'Jar');
  await getButton(page, 'Add a memory').click();
  await getField(page, 'What are you thankful for?').fill(text);
  if (hasPhoto) await takePhoto(page, 'Add a photo');
  await getButton(page, 'Put it in the jar').click();
  await expect(getButton(page, 'Put it in the jar')).toBeHidden();
}

export async function deleteMemory(page, text: string) {
  await getText(page, text).click();
  await getButton(page, 'Delete this memory').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
