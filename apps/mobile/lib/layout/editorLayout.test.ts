import { getEditorLayout } from './editorLayout';
import { getWindowLayout } from './windowLayout';

function getLayout(width, height, conditions) {
  return getEditorLayout({
    window: getWindowLayout({ width, height }),
    safeArea: { right: 0, bottom: 20 },
    sheetInsets: { right: 0, bottom: 300 },
    keyboardHeight: 0,
    toolbarHeight: 80,
    isSplitViewEnabled: false,
    ...conditions,
  });
}

it('lets a bottom sheet cover the tool bar before the canvas', () => {
  expect(getLayout(390, 844, {}).canvasInsets).toEqual({ right: 0, bottom: 220 });
});

it('keeps the canvas clear of both a side panel and the keyboard', () => {
  const { canvasInsets } = getLayout(844, 390, {
    sheetInsets: { right: 360, bottom: 0 },
    keyboardHeight: 200,
  });

  expect(canvasInsets).toEqual({ right: 360, bottom: 200 });
});

it.each([
  [1180, 820, { right: 0, bottom: 20 }],
  [820, 1180, { right: 0, bottom: 0 }],
])('lets no sheet cover the plan in a split view of %d × %d', (width, height, expectedInsets) => {
  expect(getLayout(width, height, { isSplitViewEnabled: true }).canvasInsets).toEqual(expectedInsets);
});

it("closes the 3D pane when a tablet's window becomes narrow", () => {
  expect(getLayout(585, 820, { isSplitViewEnabled: true }).scenePane).toBeNull();
});
