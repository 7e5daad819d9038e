import { type Bounds, type Floor, formatArea, getRegionArea, splitIntoBatches } from '@atrio/engine';

import { createLine, createParagraph, wrapLines } from '../primitives/annotations';
import type { Primitive } from '../primitives/primitive';
import { type PageSize, PAPER_SIZES, type PaperName } from '../sheets/paper';
import type { Sheet } from '../sheets/sheet';
import { fitText } from './fitText';
import { getKeyFigures } from './keyFigures';
import { drawFloorHeading, type PresentationInput } from './presentationPlan';
import { getPresentedRooms } from './presentedFloors';

/** A `Source` identifies a picture, which the caller renders. */
interface BrochureInput<Source> extends PresentationInput {
  paperName: PaperName;
  cover: Source;
  plans: { floor: Floor; size: PageSize; source: Source }[];
  views: { title: string; source: Source }[];
}

interface PageContent<Source> {
  title: string;
  primitives: Primitive[];
  pictures: { source: Source; bounds: Bounds }[];
}

export type BrochurePage<Source> = Sheet & Pick<PageContent<Source>, 'pictures'>;

// Lengths are in millimeters, with y up.
const MARGIN = 16;
const FOOTER_Y = 11;
const CONTENT_BOTTOM = 22;
const COVER = {
  pictureBottom: 118,
  titleY: 98,
  titleSize: 12,
  longTitleSize: 6,
  addressY: 83,
  figuresTop: 72,
};
const FIGURES = { maxColumnCount: 4, rowHeight: 25, valueSize: 7.5, labelSize: 3.4 };
const ROOM_LIST = { columnCount: 2, rowHeight: 7, textSize: 3.2, areaWidth: 24, maxRoomCount: 20 };
const COLUMN_GAP = 8;
const HEADING_HEIGHT = 18;
const VIEWS_PER_PAGE = 2;
const CAPTION_HEIGHT = 14;
const CAPTION_SIZE = 4.2;
const FOOTER_SIZE = 2.8;

function getFrame({ width, height }: PageSize): Bounds {
  return { minX: MARGIN, minY: CONTENT_BOTTOM, maxX: width - MARGIN, maxY: height - MARGIN };
}

/** Draws each of `items` under a rule, in a grid that starts at `top` and fills row by row. */
function drawGrid<Item>(
  items: Item[],
  page: PageSize,
  { top, columnCount, rowHeight }: { top: number; columnCount: number; rowHeight: number },
  drawItem: (item: Item, x: number, y: number, width: number) => Primitive[],
): Primitive[] {
  const width = (page.width - 2 * MARGIN + COLUMN_GAP) / columnCount - COLUMN_GAP;
  return items.flatMap((item, index): Primitive[] => {
    const x = MARGIN + (index % columnCount) * (width + COLUMN_GAP);
    const y = top - Math.floor(index / columnCount) * rowHeight;
    const rule = createLine(
      [x, x + width].map((endX) => [endX, y]),
      'hairline',
    );
    return [{ ...rule, layer: 'hatching' }, ...drawItem(item, x, y, width)];
  });
}

function drawCoverTitle(title: string, width: number): Primitive[] {
  const singleLine = fitText(title, [MARGIN, COVER.titleY], COVER.titleSize, width, { emphasis: 'strong' });
  if (singleLine.size >= COVER.longTitleSize) return [singleLine];
  const lines = wrapLines(title, COVER.longTitleSize, width);
  return createParagraph(lines, [MARGIN, COVER.titleY + COVER.titleSize], COVER.longTitleSize, {
    alignment: 'left',
    emphasis: 'strong',
  });
}

function createCover<Source>(input: BrochureInput<Source>, page: PageSize): PageContent<Source> {
  const { project, displayFormat, labels } = input;
  const textWidth = page.width - 2 * MARGIN;
  const keyFigures = getKeyFigures(project, displayFormat);
  const rowCount = Math.ceil(keyFigures.length / FIGURES.maxColumnCount);
  const figures = drawGrid(
    keyFigures,
    page,
    { ...FIGURES, top: COVER.figuresTop, columnCount: Math.ceil(keyFigures.length / rowCount) },
    ({ name, value, text }, x, y, width) => [
      fitText(text, [x, y - 8], FIGURES.valueSize, width, { emphasis: 'strong' }),
      fitText(labels.getFigureLabel(name, value), [x, y - 15.5], FIGURES.labelSize, width, {
        emphasis: 'muted',
      }),
    ],
  );
  const address = project.drawingSettings?.address ?? '';
  return {
    title: labels.projectTitle,
    primitives: [
      ...drawCoverTitle(labels.projectTitle, textWidth),
      fitText(address, [MARGIN, COVER.addressY], CAPTION_SIZE, textWidth, { emphasis: 'muted' }),
      ...figures,
    ],
    pictures: [
      {
        source: input.cover,
        bounds: { minX: 0, minY: COVER.pictureBottom, maxX: page.width, maxY: page.height },
      },
    ],
  };
}

function createPlanPage<Source>(
  input: BrochureInput<Source>,
  { floor, size, source }: BrochureInput<Source>['plans'][number],
  page: PageSize,
): PageContent<Source> {
  const { project, displayFormat, labels } = input;
  const { columnCount, rowHeight, textSize, areaWidth, maxRoomCount } = ROOM_LIST;
  const frame = getFrame(page);
  const floorRooms = getPresentedRooms(project, floor.id);
  // A partial list would not add up to the floor's area.
  const rooms = floorRooms.length <= maxRoomCount ? floorRooms : [];
  const listTop = frame.minY + Math.ceil(rooms.length / columnCount) * rowHeight;
  const roomList = drawGrid(rooms, page, { ...ROOM_LIST, top: listTop }, (room, x, y, width) => [
    fitText(labels.getRoomName(room), [x, y - rowHeight / 2], textSize, width - areaWidth),
    fitText(
      formatArea(getRegionArea(room), displayFormat),
      [x + width, y - rowHeight / 2],
      textSize,
      areaWidth,
      { alignment: 'right', emphasis: 'muted' },
    ),
  ]);
  const planTop = frame.maxY - HEADING_HEIGHT;
  const factor = Math.min(page.width / size.width, (planTop - listTop) / size.height);
  const minX = (page.width - factor * size.width) / 2;
  const minY = (planTop + listTop - factor * size.height) / 2;
  return {
    title: labels.getFloorName(floor),
    primitives: [...drawFloorHeading(input, floor, frame), ...roomList],
    pictures: [
      { source, bounds: { minX, minY, maxX: page.width - minX, maxY: minY + factor * size.height } },
    ],
  };
}

function createViewPage<Source>(views: BrochureInput<Source>['views'], page: PageSize): PageContent<Source> {
  const frame = getFrame(page);
  const rowHeight = (frame.maxY - frame.minY) / VIEWS_PER_PAGE;
  const pictures = views.map((view, index) => {
    const maxY = frame.maxY - index * rowHeight;
    return { ...view, bounds: { ...frame, minY: maxY - rowHeight + CAPTION_HEIGHT, maxY } };
  });
  return {
    title: views.map(({ title }) => title).join(', '),
    primitives: pictures.map(({ title, bounds }) =>
      fitText(title, [MARGIN, bounds.minY - 5.5], CAPTION_SIZE, page.width - 2 * MARGIN, {
        emphasis: 'strong',
      }),
    ),
    pictures,
  };
}

function drawFooter({ project }: PresentationInput, page: PageSize, pageNumber: number): Primitive[] {
  const contactName = project.drawingSettings?.contactName ?? '';
  const numberText = pageNumber > 1 ? String(pageNumber) : '';
  return [
    fitText(contactName, [MARGIN, FOOTER_Y], FOOTER_SIZE, page.width - 3 * MARGIN, { emphasis: 'strong' }),
    fitText(numberText, [page.width - MARGIN, FOOTER_Y], FOOTER_SIZE, MARGIN, {
      alignment: 'right',
      emphasis: 'muted',
    }),
  ];
}

/** Lays out upright pages: a cover with the key figures, a page for each plan, and the views. */
export function createBrochure<Source>(input: BrochureInput<Source>): BrochurePage<Source>[] {
  const landscape = PAPER_SIZES[input.paperName];
  const page = { width: landscape.height, height: landscape.width };
  const contents = [
    createCover(input, page),
    ...input.plans.map((plan) => createPlanPage(input, plan, page)),
    ...splitIntoBatches(input.views, VIEWS_PER_PAGE).map((views) => createViewPage(views, page)),
  ];
  return contents.map(({ title, primitives, pictures }, index) => ({
    title,
    page,
    pictures,
    scale: null,
    *draw() {
      yield 1;
      return primitives
        .concat(drawFooter(input, page, index + 1))
        .filter((primitive) => primitive.type !== 'text' || primitive.text !== '');
    },
  }));
}
