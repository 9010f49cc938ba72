import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Grid } from '../../src/ui/Grid';
import { Text } from '../../src/ui/Text';
import { renderComponent, SMALL_WINDOW } from './renderComponent';

it.each([
  ['a standard phone', '33.33%', {}],
  ['a small phone', '33.33%', { window: SMALL_WINDOW }],
  ['a standard phone at 150% text', '50%', { fontScale: 1.5 }],
  ['a small phone at 200% text', '100%', { window: SMALL_WINDOW, fontScale: 2 }],
])('on %s, gives a cell a width of %s', (_name, expectedWidth, device) => {
  renderComponent(
    <Grid aria-label="Values" maxColumnCount={3} minColumnWidth={96}>
      <Text>HR</Text>
    </Grid>,
    device,
  );

  const [cell] = screen.getByLabelText('Values').children;

  expect(StyleSheet.flatten(cell.props.style).width).toBe(expectedWidth);
});
