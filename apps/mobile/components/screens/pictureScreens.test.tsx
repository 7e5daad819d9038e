import { setScaleEstimated } from '@atrio/engine';
import { Skia } from '@shopify/react-native-skia';
import { buildRectangleProject, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';
import { advanceTime, pressButtons, renderApp } from '@test/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';

import { FloorScaleScreen } from './FloorScaleScreen';
import { PictureProjectScreen } from './PictureProjectScreen';
import { setPickedImage } from '@/lib/stores/pickedImageStore';

const BLANK_SIZE = 40;
const TASK_DURATION_MS = 5000;

function renderBlankPicture() {
  const base64 = Skia.Surface.Make(BLANK_SIZE, BLANK_SIZE)!.makeImageSnapshot().encodeToBase64();
  setPickedImage({ width: BLANK_SIZE, height: BLANK_SIZE, base64 });
  return renderApp({ routes: { picture: PictureProjectScreen }, initialUrl: '/picture' });
}

it('reports a picture without a plan, and creates no project', async () => {
  const { projectRepository } = await renderBlankPicture();

  await pressButtons('Find walls');
  await advanceTime(TASK_DURATION_MS);

  expect(screen.getByText('No floor plan was found in this picture')).toBeOnTheScreen();
  expect(await projectRepository.listProjects()).toEqual([]);
});

it('returns to the crop without a result after Cancel', async () => {
  await renderBlankPicture();

  fireEvent.press(screen.getByRole('button', { name: 'Find walls' }));
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  await advanceTime(TASK_DURATION_MS);

  expect(screen.getByRole('button', { name: 'Find walls' })).toBeOnTheScreen();
});

it('creates a project with the picture and no walls for tracing by hand', async () => {
  const { projectRepository } = await renderBlankPicture();

  await pressButtons('Trace by hand');
  await advanceTime(TASK_DURATION_MS);

  const [{ id }] = await projectRepository.listProjects();
  expect(await projectRepository.loadProject(id)).toMatchObject({
    walls: [],
    floors: [{ traceImage: { isCalibrated: false } }],
  });
});

async function renderEstimatedFloor() {
  const project = unwrapProject(
    setScaleEstimated(buildRectangleProject({ width: 4.2, depth: 3.2 }), GROUND_FLOOR_ID, true),
  );
  await renderApp({
    routes: { 'project/[id]/scale': FloorScaleScreen },
    initialUrl: `/project/${project.id}/scale?floorId=${GROUND_FLOOR_ID}`,
    projects: [project],
  });
  await screen.findByText('Estimate: 12.00 m²');
}

it('replaces the estimate of a stored floor with the typed length of a room', async () => {
  await renderEstimatedFloor();

  fireEvent.changeText(screen.getByLabelText('Length of the room'), '6');
  await pressButtons('Set scale');

  expect(screen.getByText('To scale: 27.00 m²')).toBeOnTheScreen();
});

it('reads the typed length in feet after Use feet', async () => {
  await renderEstimatedFloor();

  await pressButtons('Use feet');
  fireEvent.changeText(screen.getByLabelText('Length of the room'), '20');
  await pressButtons('Set scale');

  expect(screen.getByText(/To scale: 300(\.0+)? ft²/)).toBeOnTheScreen();
});
