import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { FormScrollView } from './FormScrollView';
import { TextField } from './TextField';

/** Focuses a 100-point field whose top is at `top` in a 300-point viewport. */
function focusField(top) {
  render(
    <FormScrollView>
      <TextField label="Note" />
    </FormScrollView>,
  );
  const input = { measureLayout: (_content, report) => report(0, top, 350, 100) };
  fireEvent(screen.getByLabelText('Note'), 'layout', { nativeEvent: { layout: { height: 300 } } });
  fireEvent(screen.getByLabelText('Note'), 'focus', { target: input });
}

beforeEach(() => {
  jest.clearAllMocks();
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
});

test('a field below the viewport is scrolled into view with its hint', () => {
  focusField(500);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 356 });
});

test('a visible field is not scrolled', () => {
  focusField(100);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test('the focused field is scrolled into view when the keyboard shrinks the viewport', () => {
  focusField(100);

  fireEvent(screen.getByLabelText('Note'), 'layout', { nativeEvent: { layout: { height: 200 } } });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 56 });
});

test('a field that has lost focus is not scrolled', () => {
  focusField(100);
  fireEvent(screen.getByLabelText('Note'), 'blur');

  fireEvent(screen.getByLabelText('Note'), 'layout', { nativeEvent: { layout: { height: 200 } } });

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
