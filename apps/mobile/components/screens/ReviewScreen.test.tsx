import { buildEmptyProject } from '@test/builders/projects';
import { buildFaultyHouse } from '@test/builders/reviewCases';
import { advanceTime, renderApp } from '@test/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';

import { createReviewReport } from '@/lib/review/reviewReport';

import { ReviewScreen } from './ReviewScreen';

jest.mock('@/lib/review/reviewReport', () => ({
  createReviewReport: jest.fn(jest.requireActual('@/lib/review/reviewReport').createReviewReport),
}));

const REVIEW_DELAY_MS = 100;

async function renderReview(project = buildFaultyHouse()) {
  await renderApp({
    routes: { 'project/[id]/review': ReviewScreen },
    initialUrl: `/project/${project.id}/review`,
    projects: [project],
  });
  await advanceTime(REVIEW_DELAY_MS);
}

it('quotes the measured value and the limit', async () => {
  await renderReview();
  expect(screen.getByText('Steps rise 22.5 cm. The limit is 20 cm')).toBeOnTheScreen();
});

it('names the wall of a new window by true north', async () => {
  await renderReview({ ...buildFaultyHouse(), northAngle: 90 });
  expect(screen.getByText('Fix adds a window on the north wall')).toBeOnTheScreen();
});

it('offers no Fix for an issue without a safe fix', async () => {
  await renderReview();
  expect(screen.getAllByRole('button', { name: /blocks a door/ })).toHaveLength(1);
});

it('applies a fix once when Fix is tapped twice', async () => {
  await renderReview();
  const fixButton = screen.getByRole('button', { name: 'Fix: Pantry has no way in' });
  fireEvent.press(fixButton);
  fireEvent.press(fixButton);
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  await advanceTime(REVIEW_DELAY_MS);

  expect(screen.getByText('4 things to check')).toBeOnTheScreen();
});

it('counts the issues that Fix all leaves', async () => {
  await renderReview();
  fireEvent.press(screen.getByRole('button', { name: 'Fix all' }));
  await advanceTime(REVIEW_DELAY_MS);

  expect(screen.getByText('Fixed all but 1')).toBeOnTheScreen();
});

it('undoes Fix all in one step', async () => {
  await renderReview();
  fireEvent.press(screen.getByRole('button', { name: 'Fix all' }));
  await advanceTime(REVIEW_DELAY_MS);
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  await advanceTime(REVIEW_DELAY_MS);

  expect(screen.getByText('4 things to check')).toBeOnTheScreen();
});

it('does not show the success state for an empty project', async () => {
  await renderReview(buildEmptyProject());
  expect(screen.getByText('Nothing to review yet')).toBeOnTheScreen();
});

it('retries a review that failed', async () => {
  jest.mocked(createReviewReport).mockImplementationOnce(function* () {
    yield;
    throw new Error('simulated failure');
  });
  await renderReview();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTime(REVIEW_DELAY_MS);

  expect(screen.getByText('4 things to check')).toBeOnTheScreen();
});
