import { fireEvent, screen } from '@testing-library/react-native';

import { TextField } from '../../src/ui/TextField';
import { getInput } from '../support/actions';
import { renderComponent } from './renderComponent';

function renderField(props): void {
  renderComponent(
    <TextField label="Note" value="" maxLength={4} onChangeText={jest.fn()} {...props} />,
  );
}

it('says when the limit is reached', () => {
  renderField({ value: 'Cold' });

  expect(screen.getByText('Limit reached 4/4')).toBeVisible();
});

it('removes NUL characters from pasted text', () => {
  const onChangeText = jest.fn();
  renderField({ onChangeText });

  fireEvent.changeText(getInput('Note'), 'a\0b');

  expect(onChangeText).toHaveBeenCalledWith('ab');
});

it('shows the label of an empty compact field as its placeholder', () => {
  renderField({ isCompact: true });

  expect(screen.getByPlaceholderText('Note')).toBeVisible();
});

it('shows the counter of a compact field once it is focused', () => {
  renderField({ isCompact: true });

  fireEvent(getInput('Note'), 'focus');

  expect(screen.getByText('0/4')).toBeVisible();
});
