import { rejectCommand } from '@atrio/engine';
import { buildEmptyProject } from '@test/builders/projects';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { LENGTH_RANGES } from '@/lib/lengthRanges';

import { LengthField } from './LengthField';
import { Sheet } from './Sheet';

async function renderField({ unit = 'metric', ...fieldProps } = {}) {
  const onCommit = jest.fn();

  function FieldScreen() {
    const [isOpen, setIsOpen] = useState(true);
    if (!isOpen) return null;
    return (
      <Sheet title="Window" onClose={() => setIsOpen(false)}>
        <LengthField
          label="Width"
          value={1.23456}
          range={LENGTH_RANGES.distance}
          onCommit={onCommit}
          {...fieldProps}
        />
      </Sheet>
    );
  }

  const project = { ...buildEmptyProject(), unit };
  await renderApp({
    routes: { 'project/[id]/index': FieldScreen },
    initialUrl: `/project/${project.id}`,
    projects: [project],
  });
  return { input: await screen.findByLabelText('Width'), onCommit };
}

function submitText(input, text: string) {
  fireEvent.changeText(input, text);
  fireEvent(input, 'submitEditing');
  fireEvent(input, 'blur');
}

describe('LengthField', () => {
  it('announces the message of a rejected value to screen readers', async () => {
    const { input } = await renderField({ onCommit: () => 'Too wide' });
    submitText(input, '9');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Too wide');
  });

  it('commits once for a submit that is followed by a blur', async () => {
    const { input, onCommit } = await renderField();
    submitText(input, '3,5');

    expect(onCommit.mock.calls).toEqual([[3.5]]);
  });

  it('does not commit the rounded text of an unchanged value', async () => {
    const { input, onCommit } = await renderField();
    submitText(input, '1.235');

    expect(onCommit).not.toHaveBeenCalled();
  });

  it('commits its draft when its sheet closes', async () => {
    const { input, onCommit } = await renderField();
    fireEvent.changeText(input, '2');
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onCommit.mock.calls).toEqual([[2]]);
  });

  it('commits its draft when a touch starts elsewhere', async () => {
    const { input, onCommit } = await renderField();
    fireEvent.changeText(input, '2');
    fireEvent(screen.getByRole('button', { name: 'Close' }), 'touchStart');

    expect(onCommit.mock.calls).toEqual([[2]]);
  });

  it('displays the message and the previous value after a rejection', async () => {
    const { input, onCommit } = await renderField();
    onCommit.mockReturnValue(rejectCommand('openingDoesNotFit'));
    submitText(input, '9');

    expect(screen.getByRole('alert')).toHaveTextContent('Opening does not fit the wall');
    expect(input).toHaveDisplayValue('1.235');
  });

  it('reports unreadable text in a toast when its sheet closes', async () => {
    const { input } = await renderField();
    fireEvent.changeText(input, 'abc');
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(screen.getByText('Enter a length, such as 3.5 or 90 cm')).toBeOnTheScreen();
  });

  it('reports a rejection in a toast when the touch that caused it closes the sheet', async () => {
    const { input } = await renderField({ onCommit: () => 'Too wide' });
    fireEvent.changeText(input, '9');
    fireEvent(screen.getByRole('button', { name: 'Close' }), 'touchStart');
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(screen.getByText('Too wide')).toBeOnTheScreen();
  });

  it('states the allowed range in round lengths of the project’s units', async () => {
    const { input } = await renderField({ unit: 'imperial', range: LENGTH_RANGES.stairWidth });
    submitText(input, "36'");

    expect(screen.getByRole('alert')).toHaveTextContent(`Enter 1' 8" to 32'`);
  });

  it('refuses a bare number outside its range with a suggestion', async () => {
    const { input, onCommit } = await renderField({ unit: 'imperial', range: LENGTH_RANGES.stairWidth });
    submitText(input, '36');

    expect(screen.getByRole('alert')).toHaveTextContent('This field is in feet. Did you mean 36"?');
    expect(onCommit).not.toHaveBeenCalled();
  });

  it('commits an accepted suggestion', async () => {
    const { input, onCommit } = await renderField({ range: LENGTH_RANGES.doorWidth });
    submitText(input, '90');
    fireEvent.press(screen.getByRole('button', { name: 'Use 90 cm' }));

    expect(onCommit.mock.calls).toEqual([[0.9]]);
  });

  it('displays the unit of a bare number while it is typed', async () => {
    const { input } = await renderField({ unit: 'imperial', imperialUnit: 'inches' });
    fireEvent.changeText(input, '3');

    expect(screen.getByText('in')).toBeOnTheScreen();
  });

  it('offers a keyboard with quotes in an imperial project', async () => {
    const { input } = await renderField({ unit: 'imperial' });

    expect(input).toHaveProp('keyboardType', 'numbers-and-punctuation');
  });
});
