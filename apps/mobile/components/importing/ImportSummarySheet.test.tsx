import { buildFlat } from '@test/builders/renovations';
import { advanceTime, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import { ImportSummarySheet } from './ImportSummarySheet';

const RESULT = { project: buildFlat(), adjustedItems: [], skippedItems: [] };
const DATABASE_DELAY_MS = 1000;

function SummaryScreen() {
  return <ImportSummarySheet result={RESULT} onClose={jest.fn()} />;
}

it('saves a choice that is made while the previous one is being saved', async () => {
  const { projectRepository } = await renderApp({
    routes: { index: SummaryScreen },
    projects: [RESULT.project],
  });
  const { saveProjects } = projectRepository;
  projectRepository.saveProjects = async (...args) => {
    await new Promise((resolve) => setTimeout(resolve, DATABASE_DELAY_MS));
    return saveProjects(...args);
  };

  await fireEvent.press(screen.getByRole('switch', { name: 'This is my home today' }));
  await fireEvent.press(screen.getByRole('switch', { name: 'Part of a building' }));
  await advanceTime(3 * DATABASE_DELAY_MS);

  expect(await projectRepository.loadProject(RESULT.project.id)).toMatchObject({
    existingState: { walls: { length: 5 } },
    isPartOfBuilding: true,
  });
});
