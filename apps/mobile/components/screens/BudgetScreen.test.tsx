import type { Project } from '@atrio/engine';
import { buildWallWithDoor, overridePrice } from '@test/builders/budgets';
import { buildEmptyProject, buildGardenHouse, buildRectangleProject } from '@test/builders/projects';
import { advanceTime, renderApp } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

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

    expect(getTotal()).toHaveTextContent('$652.81');
    expect(screen.getByText(/^Left out: Walls\s/)).toBeOnTheScreen();
  });

  it('omits a line from the total in its sheet', async () => {
    await renderScreen('budget');
    pressControl('Hinged door, 1 unit');
    pressControl('Include in the total');

    expect(getTotal()).toHaveTextContent('$1,382.25');
  });

  it('totals only the selected floor', async () => {
    await renderScreen('budget', buildRectangleProject({ floorCount: 2 }));
    pressControl('All floors');
    pressControl('Floor 1');

    expect(getTotal()).toHaveTextContent('$13,629.92');
  });

  it('converts the total with the typed exchange rate', async () => {
    await renderScreen('budget');
    pressControl('Currency: USD');
    pressControl('Euro');
    submitText('EUR for 1 USD', '0,5');

    expect(getTotal()).toHaveTextContent('€927.62');
  });

  it('keeps the currency for an exchange rate of zero', async () => {
    await renderScreen('budget');
    pressControl('Currency: USD');
    pressControl('Euro');
    submitText('EUR for 1 USD', '0');

    expect(screen.getByText('Enter a rate, such as 0.92')).toBeOnTheScreen();
    expect(getTotal()).toHaveTextContent('$1,855.25');
  });

  it('has no default prices until an imported currency gets its rate', async () => {
    await renderScreen('budget', { ...buildWallWithDoor(), currency: 'SEK' });
    expect(screen.getByText('6 items have no price')).toBeOnTheScreen();

    pressControl('Set rate');
    submitText('SEK for 1 USD', '10');
    expect(getTotal()).toHaveTextContent('SEK 18,552.45');
  });

  it('shares a CSV file', async () => {
    const { sharedFiles, fileStorage } = await renderScreen('budget');
    pressControl('Share');
    pressControl('Budget (CSV)');
    await advanceTime(0);

    expect(sharedFiles).toMatchObject([{ name: 'Test budget.csv', mimeType: 'text/csv' }]);
    expect(await fileStorage.readText(sharedFiles[0].uri)).toContain('Walls,Brick,8.11,m²,68.00,551.48');
  });

  it('drops the labor of a trade that the user takes on', async () => {
    await renderScreen('budget');
    pressControl('Builder, 9.73 h');
    pressControl('I’ll do it myself');

    // 1855.25 − 486.50 × 1.1
    expect(getTotal()).toHaveTextContent('$1,320.10');
  });

  it('omits an unchecked room from the total', async () => {
    await renderScreen('budget', buildGardenHouse());
    pressControl('By room');
    pressControl('Include Bath in the total');

    expect(screen.getByText(/^Left out: Bath\s/)).toBeOnTheScreen();
  });

  it('shares the shopping list as text, with its checks and pack sizes', async () => {
    const { shareSheet } = await renderScreen('budget');
    pressControl('To buy');
    pressControl('Pack size of White paint');
    submitText('Pack size', '2.5');
    pressControl('Hinged door, 1 unit, 0.90 × 2.10 m');
    pressControl('Share list');
    await advanceTime(0);

    expect(shareSheet.shareText.mock.calls[0][0].split('\n').filter((line) => line.startsWith('['))).toEqual([
      '[ ] Brick: 2 pallets of 8 m²',
      '[ ] White paint: 2 cans of 2.5 L',
      '[x] Hinged door: 1 unit, 0.90 × 2.10 m',
    ]);
  });

  it('shares a request for quotes as a PDF without prices', async () => {
    const { sharedFiles, fileStorage } = await renderScreen('budget');
    pressControl('Share');
    pressControl('Request for quotes (PDF)');
    await waitFor(() => expect(sharedFiles).toMatchObject([{ name: 'Test request for quotes.pdf' }]));

    const html = await fileStorage.readText(sharedFiles[0].uri);
    expect(html).toContain('8.11 m²');
    expect(html).not.toContain('$');
  });

  it('shares nothing on a full disk', async () => {
    const { sharedFiles, deviceState } = await renderScreen('budget');
    deviceState.isStorageFull = true;
    pressControl('Share');
    pressControl('Budget (CSV)');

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
