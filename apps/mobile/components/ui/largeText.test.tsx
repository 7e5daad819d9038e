import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { textStyles } from '@/constants/typography';
import '@/lib/i18n/i18n';

import { Button } from './Button';
import { FigureText } from './FigureText';
import { ListRow } from './ListRow';
import { MarqueeText } from './MarqueeText';
import { SwitchRow } from './SwitchRow';
import { TextField } from './TextField';

const TOTAL_TEXT = '101.315,65 $';

function renderFigure(availableWidth: number): number {
  render(<FigureText variant="total">{TOTAL_TEXT}</FigureText>);
  fireEvent(screen.getByText(TOTAL_TEXT), 'layout', { nativeEvent: { layout: { width: availableWidth } } });
  return StyleSheet.flatten(screen.getByText(TOTAL_TEXT).props.style).fontSize;
}

it('keeps the font size of a figure that fits', () => {
  expect(renderFigure(600)).toBe(textStyles.total.fontSize);
});

it('shrinks a figure that is wider than its parent', () => {
  expect(renderFigure(100)).toBeLessThan(textStyles.total.fontSize / 2);
});

it.each([
  ['button', <Button key="button" label="Label" onPress={jest.fn()} />],
  ['switch', <SwitchRow key="switch" title="Label" value onChange={jest.fn()} />],
  ['field', <TextField key="field" label="Label" />],
])('does not scroll the label of a %s', (_name, control) => {
  render(control);

  expect(screen.UNSAFE_queryByType(MarqueeText)).toBeNull();
});

it('scrolls the label of a menu item', () => {
  render(<ListRow isMenuItem title="Label" />);

  expect(screen.UNSAFE_getByType(MarqueeText).props.children).toBe('Label');
});
