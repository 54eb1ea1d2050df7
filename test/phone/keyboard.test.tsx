import '@/i18n';
import { fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { Chip, SearchField } from '@/components/common';
import { TextField } from '@/components/form';

const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

beforeEach(() => dismissKeyboard.mockClear());

test('a press blurs the focused field', () => {
  render(<Chip label="Half" onPress={jest.fn()} />);

  fireEvent.press(screen.getByText('Half'));

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('clearing a search keeps the keyboard open', async () => {
  render(<SearchField label="Search" value="pla" onChange={jest.fn()} />);

  await fireEventAsync.press(screen.getByRole('button'));

  expect(dismissKeyboard).not.toHaveBeenCalled();
});

test('a number pad has a Done key', () => {
  render(<TextField label="Weight" inputMode="decimal" value="" onChange={jest.fn()} />);

  expect(screen.getByLabelText('Weight')).toHaveProp('enterKeyHint', 'done');
});

test('a multiline field keeps its line break key', () => {
  render(<TextField label="Notes" multiline value="" onChange={jest.fn()} />);

  expect(screen.getByLabelText('Notes').props.enterKeyHint).toBeUndefined();
});
