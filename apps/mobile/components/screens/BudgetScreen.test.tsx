import type { Project } from '@atrio/engine';
import { buildWallWithDoor, overridePrice } from '@test/builders/budgets';
import { buildEmptyProject, buildRectangleProject } from '@test/builders/projects';
import { advanceTime, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import { BudgetScreen } from './BudgetScreen';
import { PriceListScreen } from './PriceListScreen';

// Views have no size in Jest, so FlashList would render all of its rows. Its own jestSetup fails in 2.0.2.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

function renderScreen(screenName: 'budget' | 'price-list', project: Project = buildWallWithDoor()) {
  return renderApp({
    routes: { 'project/[id]/budget': BudgetScreen, 'project/[id]/price-list': PriceListScreen },
    initialUrl: `/project/${project.id}/${screenName}`,
    projects: [project],
  });
}

function pressControl(label: string) {
  fireEvent.press(screen.getByLabelText(label));
}

function submitText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
}

function getTotal() {
  return screen.getByTestId('budget-total', { includeHiddenElements: true });
}

describe('BudgetScreen', () => {
  it('offers the plan if there is nothing to price', async () => {
    await renderScreen('budget', buildEmptyProject());
    pressControl('Back to the plan');

    expect(screen).toHavePathname('/project/project');
  });

  it.each([
    ['-5', 'A price cannot be negative'],
    ['abc', 'Enter one price in digits, such as $1,250.00'],
    ['€50', 'Enter the price in USD, this project’s currency'],
  ])('keeps the previous price for the text %p', async (text, message) => {
    await renderScreen('budget');
    submitText('Price of Brick', text);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Price of Brick')).toHaveDisplayValue('$68.00');
  });

  it('keeps a retyped estimate as the user’s price', async () => {
    await renderScreen('budget');
    submitText('Price of Brick', '$68.00');

    expect(screen.getByLabelText('Price of Brick')).toHaveProp('accessibilityHint', 'Your price');
  });

  it('repeats the total in the header once the list has scrolled', async () => {
    await renderScreen('budget');
    const totalText = getTotal().props.children;
    fireEvent.scroll(getTotal(), { nativeEvent: { contentOffset: { x: 0, y: 200 } } });

    expect(screen.getAllByText(totalText)).toHaveLength(2);
  });

  it('omits an unchecked group from the total', async () => {
    await renderScreen('budget');
    pressControl('Include Walls in the total');

    expect(getTotal()).toHaveTextContent('$310.78');
    expect(screen.getByText('$551.48 left out')).toBeOnTheScreen();
  });

  it('omits a line from the total in its sheet', async () => {
    await renderScreen('budget');
    pressControl('Hinged door, 1 unit');
    pressControl('Include in the total');

    expect(getTotal()).toHaveTextContent('$582.26');
  });

  it('totals only the selected floor', async () => {
    await renderScreen('budget', buildRectangleProject({ floorCount: 2 }));
    fireEvent.press(screen.getByRole('tab', { name: 'Floor 1' }));

    expect(getTotal()).toHaveTextContent('$3,331.16');
  });

  it('converts the total with the typed exchange rate', async () => {
    await renderScreen('budget');
    pressControl('Currency: USD');
    pressControl('Euro');
    submitText('EUR for 1 USD', '0,5');

    expect(getTotal()).toHaveTextContent('€431.13');
  });

  it('keeps the currency for an exchange rate of zero', async () => {
    await renderScreen('budget');
    pressControl('Currency: USD');
    pressControl('Euro');
    submitText('EUR for 1 USD', '0');

    expect(screen.getByText('Enter a rate, such as 0.92')).toBeOnTheScreen();
    expect(getTotal()).toHaveTextContent('$862.26');
  });

  it('has no default prices until an imported currency gets its rate', async () => {
    await renderScreen('budget', { ...buildWallWithDoor(), currency: 'SEK' });
    expect(screen.getByText('3 items have no price')).toBeOnTheScreen();

    pressControl('Set rate');
    submitText('SEK for 1 USD', '10');
    expect(getTotal()).toHaveTextContent('SEK 8,622.60');
  });

  it('shares a CSV file', async () => {
    const { sharedFiles, fileStorage } = await renderScreen('budget');
    pressControl('Share as a spreadsheet (CSV)');
    await advanceTime(0);

    expect(sharedFiles).toMatchObject([{ name: 'Test budget.csv', mimeType: 'text/csv' }]);
    expect(await fileStorage.readText(sharedFiles[0].uri)).toContain('Walls,Brick,8.11,m²,68.00,551.48');
  });

  it('shares nothing on a full disk', async () => {
    const { sharedFiles, deviceState } = await renderScreen('budget');
    deviceState.isStorageFull = true;
    pressControl('Share as a spreadsheet (CSV)');

    expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
    expect(sharedFiles).toEqual([]);
  });
});

describe('PriceListScreen', () => {
  const project = overridePrice(overridePrice(buildWallWithDoor(), 'brick', 50), 'door-hinged', 99);

  it('lists only the items that match the search', async () => {
    await renderScreen('price-list');
    fireEvent.changeText(screen.getByLabelText('Search prices'), 'gutter');

    expect(screen.getByLabelText(/^Price of/)).toHaveDisplayValue('$18.00');
  });

  it('resets one price', async () => {
    await renderScreen('price-list', project);
    pressControl('Reset the price of Brick');

    expect(screen.getByLabelText('Price of Brick')).toHaveDisplayValue('$68.00');
    expect(screen.getByLabelText('Price of Hinged door')).toHaveDisplayValue('$99.00');
  });

  it('resets all prices after a confirmation', async () => {
    await renderScreen('price-list', project);
    pressControl('Reset all');
    pressControl('Reset');

    expect(screen.getByRole('tab', { name: 'Your prices (0)' })).toBeOnTheScreen();
  });
});
