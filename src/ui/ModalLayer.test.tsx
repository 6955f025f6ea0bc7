import { act, render, screen } from '@testing-library/react-native';

import { DISMISSAL_DURATION_MILLISECONDS, ModalLayer, ModalQueueProvider } from './ModalLayer';
import { Text } from './Text';

function createModal(label, nestedModal?) {
  return (
    <ModalLayer key={label} label={label} onClose={jest.fn()}>
      <Text>{label}</Text>
      {nestedModal}
    </ModalLayer>
  );
}

function createSiblings(...labels) {
  return <ModalQueueProvider>{labels.map((label) => createModal(label))}</ModalQueueProvider>;
}

function finishDismissal() {
  act(() => jest.advanceTimersByTime(DISMISSAL_DURATION_MILLISECONDS));
}

beforeEach(() => jest.useFakeTimers());

test('a modal is not presented while a sibling is open', () => {
  render(createSiblings('First', 'Second'));

  expect(screen.getByText('First')).toBeOnTheScreen();
  expect(screen.queryByText('Second')).toBeNull();
});

test('a modal is presented only after its sibling has finished closing', () => {
  render(createSiblings('First'));

  screen.rerender(createSiblings('Second'));
  expect(screen.queryByText('Second')).toBeNull();
  finishDismissal();

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('a modal that unmounts while queued does not delay the next', () => {
  render(createSiblings('First', 'Second', 'Third'));

  screen.rerender(createSiblings('Third'));
  finishDismissal();

  expect(screen.getByText('Third')).toBeOnTheScreen();
});

test('a nested modal opens above its parent', () => {
  render(<ModalQueueProvider>{createModal('Parent', createModal('Nested'))}</ModalQueueProvider>);

  expect(screen.getByText('Nested')).toBeOnTheScreen();
});
