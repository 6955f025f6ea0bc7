import {
  screen,
  userEvent,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';

import { createErrorResponse } from '@/testing/fakeServer';
import { MAYA, renderScreen } from '@/testing/renderScreen';

import { ChoreEditorScreen } from './ChoreEditorScreen';

const THEO = { ...MAYA, id: 'theo-id', name: 'Theo' };

function renderEditor({ response = (body) => body, children = [MAYA], chores = [] } = {}) {
  return renderScreen(ChoreEditorScreen, {
    family: { children },
    routes: { 'GET /chores': { chores }, 'POST /chores': response },
  });
}

const pressControl = (role, name) => userEvent.press(screen.getByRole(role, { name }));

async function saveChore(requests) {
  await pressControl('button', 'Save chore');
  await waitFor(() => expect(requests.at(-1)?.route).toBe('POST /chores'));
  return requests.at(-1).body;
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('an idea and Save create a chore', async () => {
  const { requests } = await renderEditor();

  await pressControl('button', 'Make your bed');

  expect(await saveChore(requests)).toMatchObject({
    title: 'Make your bed',
    icon: 'bed',
    recurrence: 'daily',
    childIds: [MAYA.id],
  });
});

test('ideas suit the age of the child', async () => {
  await renderEditor({ children: [{ ...MAYA, birthYear: 2013 }] });

  expect(await screen.findByText('Cook a meal')).toBeOnTheScreen();
  expect(screen.queryByText('Set the table')).toBeNull();
});

test('a typed title suggests the icon', async () => {
  const { requests } = await renderEditor();

  await userEvent.paste(screen.getByLabelText('Chore'), 'Water the plants');

  expect(await saveChore(requests)).toMatchObject({ icon: 'plant' });
});

test('a token value above the limit gets an inline message', async () => {
  await renderEditor();
  await userEvent.paste(screen.getByLabelText('Tokens'), '501');

  await pressControl('button', 'Save chore');

  expect(await screen.findByText('Type a whole number from 1 to 500.')).toBeOnTheScreen();
});

test('a weekly chore needs a day', async () => {
  await renderEditor();
  await pressControl('radio', 'Some days');
  await pressControl('checkbox', 'Monday');

  await pressControl('button', 'Save chore');

  expect(await screen.findByText('Choose at least one day.')).toBeOnTheScreen();
});

test('taking turns is dropped when one child remains', async () => {
  const { requests } = await renderEditor({ children: [MAYA, THEO] });
  await pressControl('button', 'Make your bed');
  await pressControl('button', 'More options');
  await pressControl('radio', 'Take turns');

  await pressControl('checkbox', 'Theo');

  expect(await saveChore(requests)).toMatchObject({ sharing: 'everyone', childIds: [MAYA.id] });
});

test('a refusal keeps the input', async () => {
  await renderEditor({ response: createErrorResponse('chore_limit_reached', 409, { limit: 200 }) });
  await userEvent.paste(screen.getByLabelText('Chore'), 'Feed Biscuit');

  await pressControl('button', 'Save chore');

  await screen.findByText(/up to 200 chores/);
  expect(screen.getByLabelText('Chore')).toHaveDisplayValue('Feed Biscuit');
});

test('ideas omit a chore that the child already has', async () => {
  await renderEditor({ chores: [{ title: 'Make your bed', childIds: [MAYA.id] }] });

  await waitForElementToBeRemoved(() => screen.queryByText('Make your bed'));
  expect(screen.getByText('Set the table')).toBeOnTheScreen();
});

test('Save and add another creates a second chore for the same children', async () => {
  const { requests } = await renderEditor({ children: [MAYA, THEO] });
  await pressControl('checkbox', 'Theo');
  await pressControl('button', 'Make your bed');
  await pressControl('button', 'Save and add another');
  await waitFor(() => expect(screen.getByLabelText('Chore')).toHaveDisplayValue(''));
  const firstId = requests.at(-1).body.id;

  await pressControl('button', 'Set the table');
  const body = await saveChore(requests);

  expect(body).toMatchObject({ title: 'Set the table', childIds: [MAYA.id] });
  expect(body.id).not.toBe(firstId);
});
