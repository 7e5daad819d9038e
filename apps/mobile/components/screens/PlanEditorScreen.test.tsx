import { pressBack, simulateAndroidBack } from '@test/androidBack';
import { buildRectangleProject, UPPER_FLOOR_ID } from '@test/builders/projects';
import { advanceTime, pressButtons, renderApp } from '@test/renderApp';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { useShowElementInPlan } from '@/components/plan-editor/useShowElementInPlan';
import { Button } from '@/components/ui';
import { AUTOSAVE_DELAY_MS } from '@/lib/stores/autosaveStore';
import { useEditorStore } from '@/lib/stores/editorStore';

import { PlanEditorScreen } from './PlanEditorScreen';

const STATE_MANAGER = { activate: () => {}, end: () => {} };

const PROJECT = buildRectangleProject({ floorCount: 2 });

function UpperRoomLink() {
  const showElementInPlan = useShowElementInPlan();
  const { id } = PROJECT.rooms.find(({ floorId }) => floorId === UPPER_FLOOR_ID);
  return <Button label="Show the upper room" onPress={() => showElementInPlan({ kind: 'room', id })} />;
}

async function renderEditor() {
  const onRender = jest.fn();
  const ProfiledScreen = () => (
    <Profiler id="editor" onRender={onRender}>
      <PlanEditorScreen />
    </Profiler>
  );
  const services = await renderApp({
    routes: { 'project/[id]/index': ProfiledScreen, 'project/[id]/review': UpperRoomLink },
    initialUrl: `/project/${PROJECT.id}`,
    projects: [PROJECT],
  });
  fireEvent(screen.getByTestId('plan-workspace'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 640 } },
  });
  await advanceTime(0);
  return { services, onRender };
}

async function sendTouch(callbackName, x, y) {
  act(() =>
    getByGestureTestId('plan-canvas').handlers[callbackName](
      { changedTouches: [{ id: 0, x, y }] },
      STATE_MANAGER,
    ),
  );
  await advanceTime(0);
}

async function startWallDrag() {
  await pressButtons('Wall');
  await sendTouch('onTouchesDown', 100, 520);
  await sendTouch('onTouchesMove', 150, 520);
}

async function deleteUpperFloor() {
  await pressButtons('Floor 1', 'Floor 1: floor settings', 'Delete floor', 'Delete');
}

describe('PlanEditorScreen', () => {
  it('renders nothing while a drag continues', async () => {
    const { onRender } = await renderEditor();
    await startWallDrag();
    expect(screen.getByText('Lift to place the wall')).toBeOnTheScreen();
    onRender.mockClear();

    await sendTouch('onTouchesMove', 220, 540);

    expect(onRender).not.toHaveBeenCalled();
  });

  it('gives one haptic tick while the pointer slides along a snap guide', async () => {
    const { services } = await renderEditor();
    const playTick = jest.spyOn(services.haptics, 'playTick');

    await startWallDrag();
    await sendTouch('onTouchesMove', 220, 521);

    expect(playTick).toHaveBeenCalledTimes(1);
  });

  it('shows an edit as not saved when the disk is full', async () => {
    const { services } = await renderEditor();
    services.deviceState.isStorageFull = true;

    await startWallDrag();
    await sendTouch('onTouchesUp', 150, 520);
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  it('opens the sheet of an element that another screen links to', async () => {
    await renderEditor();
    await pressButtons(/^Review/);
    await pressButtons('Show the upper room');
    expect(screen.getByRole('heading', { name: 'Room 2' })).toBeOnTheScreen();
  });

  it('opens the floor of an element that another screen links to', async () => {
    await renderEditor();
    await pressButtons(/^Review/);
    await pressButtons('Show the upper room');
    await pressButtons('Close');

    expect(screen.getByRole('button', { name: 'Floor 1: floor settings' })).toBeOnTheScreen();
  });

  it('shows the deleted floor that Undo restores, without the selection of another floor', async () => {
    await renderEditor();
    await deleteUpperFloor();
    await sendTouch('onTouchesDown', 195, 320);
    await sendTouch('onTouchesUp', 195, 320);

    await pressButtons('Undo');

    expect(screen.getByRole('button', { name: 'Floor 1: floor settings' })).toBeOnTheScreen();
  });

  it('deletes a floor after a confirmation and returns to the ground floor', async () => {
    await renderEditor();
    await deleteUpperFloor();

    expect(screen.getAllByRole('button', { name: /^(Ground|Floor 1)/ })).toEqual([
      screen.getByRole('button', { name: 'Ground: floor settings' }),
    ]);
  });
});

describe.each(['onTouchesDown', 'onTouchesMove', 'onTouchesUp'])(
  'an error in the %s worklet',
  (callbackName) => {
    it('leads to the error screen, which saves the pending edit', async () => {
      const { services } = await renderEditor();
      await startWallDrag();
      await sendTouch('onTouchesUp', 150, 520);
      jest.spyOn(console, 'error').mockImplementationOnce(() => {});

      act(() => getByGestureTestId('plan-canvas').handlers[callbackName](null, STATE_MANAGER));
      await advanceTime(0);

      expect(screen.getByText('Your work is saved.')).toBeOnTheScreen();
      expect((await services.projectRepository.loadProject(PROJECT.id)).walls).toHaveLength(
        PROJECT.walls.length + 1,
      );
    });
  },
);

describe('a wall that its sheet moves to another floor', () => {
  beforeEach(async () => {
    await renderEditor();
    act(() => useEditorStore.getState().selectElement({ kind: 'wall', id: PROJECT.walls[0].id }));
    await pressButtons('More', 'Floor 1');
  });

  it('takes the editor to that floor with its sheet open', async () => {
    await pressButtons('Close');

    expect(screen.getByRole('button', { name: 'Floor 1: floor settings' })).toBeOnTheScreen();
  });

  it('loses its sheet when Undo moves it back', async () => {
    fireEvent.press(screen.getAllByRole('button', { name: 'Undo' })[0]);
    await advanceTime(0);

    expect(screen.queryByRole('heading', { name: 'Wall' })).toBeNull();
  });
});

describe("Android's Back", () => {
  simulateAndroidBack();

  beforeEach(async () => {
    await renderEditor();
    await pressButtons('Wall');
    await pressButtons('Ground: floor settings');
  });

  it('first closes the sheet', async () => {
    await pressBack();

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
    expect(useEditorStore.getState().toolId).toBe('wall');
  });

  it('then returns to the Select tool', async () => {
    await pressBack();
    await pressBack();

    expect(useEditorStore.getState().toolId).toBe('select');
  });

  it('finally leaves the screen', async () => {
    await pressBack();
    await pressBack();

    expect(await pressBack()).toBe(false);
  });
});
