import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { FormScrollView } from './FormScrollView';
import { TextField } from './TextField';

/** Focuses a 100-point field whose top is at `top` in a 300-point viewport. */
function openKeyboard(top) {
  render(
    <FormScrollView>
      <TextField label="Note" />
    </FormScrollView>,
  );
  const input = { measureLayout: (_content, report) => report(0, top, 350, 100) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  fireEvent(screen.getByLabelText('Note'), 'layout', { nativeEvent: { layout: { height: 300 } } });
  fireEvent(screen.getByLabelText('Note'), 'focus', { target: input });
  DeviceEventEmitter.emit('keyboardDidShow', {});
}

beforeEach(() => jest.clearAllMocks());

test('a field below the viewport is scrolled into view with its hint', () => {
  openKeyboard(500);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 336 });
});

test('a visible field is not scrolled', () => {
  openKeyboard(100);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
