import { findCatalogItem } from '@atrio/catalog';
import {
  type Bounds,
  expandBounds,
  flatMapInSteps,
  type Floor,
  getBounds,
  getBoundsCenter,
  getBoundsCorners,
  getFloorEntities,
  getFrontDirection,
  groupItems,
  isArchitecturePiece,
  offsetPoint,
  type PlacedObject,
  type Point,
  type Project,
  runSubtask,
  type Task,
} from '@atrio/engine';

import { drawCallout } from '../dimensions/callouts';
import { formatFigure } from '../dimensions/chain';
import { getTextOutline } from '../dimensions/figureLayout';
import { generateFloorPlan } from '../plan/createFloorPlan';
import {
  drawInstallationSymbol,
  getBackCenter,
  type InstallationSymbol,
} from '../plan/symbols/serviceSymbols';
import { createText } from '../primitives/annotations';
import type { Primitive } from '../primitives/primitive';
import { getPrimitiveBounds } from '../primitives/primitiveBounds';
import { getPlanCorners } from '../projections/buildingModel';
import type { Building } from './building';
import { createFloorLayout, getPlanOptions } from './dimensionedPlan';
import { addLegendBounds, drawLegend, type LegendEntry } from './legend';
import { cutArchitecturePieces } from './planCuts';
import type { DrawingInput, View } from './view';
import { createWholeView } from './wholeView';

interface InstallationPoint {
  object: PlacedObject;
  symbol: InstallationSymbol;
  /** Of its lower edge above the floor, as its properties state it. It is empty for a ceiling light. */
  heightText: string;
}

// Lengths are multiples of `textSize`.
const SYMBOL_SIZE = 1.7;
const PLAN_MARGIN = 5;

/** A lamp that stands on the floor or on furniture is plugged in, so it has no symbol. */
function findSymbol({ catalogId }: PlacedObject): InstallationSymbol | undefined {
  const item = findCatalogItem(catalogId);
  if (item?.lightPosition && item.mounting.type === 'ceiling') return 'ceilingLight';
  if (item?.lightPosition && item.mounting.type === 'wall') return 'wallLight';
  return item?.traits.serviceSymbol;
}

function getPoints({ project, displayFormat }: DrawingInput, floorId: string): InstallationPoint[] {
  return getFloorEntities(project.objects, floorId).flatMap((object) => {
    const symbol = findSymbol(object);
    if (!symbol) return [];
    return {
      object,
      symbol,
      heightText: symbol === 'ceilingLight' ? '' : `h ${formatFigure(object.z, displayFormat)}`,
    };
  });
}

function drawPoint({ object, symbol }: InstallationPoint, textSize: number): Primitive[] {
  const size = SYMBOL_SIZE * textSize;
  const origin =
    symbol === 'ceilingLight'
      ? offsetPoint([object.x, object.y], getFrontDirection(object), -size / 2)
      : getBackCenter(object);
  return drawInstallationSymbol(
    symbol,
    { origin, degrees: object.rotation + 180, size },
    { layer: 'electrical', elementId: object.id },
  ).map((primitive) => ({ ...primitive, lineWeight: 'medium' }));
}

function createLegend({ labels }: DrawingInput, points: InstallationPoint[]): LegendEntry[] {
  const entries = Array.from(
    groupItems(points, ({ symbol }) => symbol),
    ([symbol, group]): LegendEntry => ({
      text: `${labels.installationSymbols[symbol]} (${group.length})`,
      drawSymbol(bounds, textSize) {
        const size = SYMBOL_SIZE * textSize;
        const origin = offsetPoint(getBoundsCenter(bounds), [0, -1], size / 2);
        return drawInstallationSymbol(symbol, { origin, degrees: 0, size }, { layer: 'electrical' });
      },
    }),
  ).sort((a, b) => (a.text < b.text ? -1 : 1));
  const heightEntry: LegendEntry = {
    text: labels.legend.mountingHeight,
    drawSymbol: (bounds, textSize) => [createText('h', getBoundsCenter(bounds), textSize)],
  };
  return points.some(({ heightText }) => heightText) ? [...entries, heightEntry] : entries;
}

/** Returns a plan of the sockets, switches, fixed lights and water points of each of `floors` that has any. */
export function createElectricalViews(
  input: DrawingInput,
  furnished: Project,
  floors: Floor[],
  { box, model }: Building,
): View[] {
  const { labels } = input;
  const project = { ...furnished, objects: furnished.objects.filter(isArchitecturePiece) };

  return floors.flatMap((floor) => {
    const points = getPoints(input, floor.id);
    if (points.length === 0) return [];
    const legend = createLegend(input, points);
    const extent = getBounds(
      getPlanCorners(box, model).concat(points.map(({ object }): Point => [object.x, object.y])),
    );
    const getPlanBounds = (textSize: number): Bounds => expandBounds(extent, PLAN_MARGIN * textSize);

    function* drawPlan(textSize: number): Task<Primitive[]> {
      const symbols = yield* runSubtask(
        flatMapInSteps(points, (point) => [drawPoint(point, textSize)]),
        0,
        0,
      );
      const symbolBounds = symbols.flatMap((symbol) => getPrimitiveBounds(symbol) ?? []);
      const plan = yield* generateFloorPlan(project, floor.id, {
        ...getPlanOptions(input, textSize),
        reservedBounds: symbolBounds,
      });
      const layout = yield* runSubtask(createFloorLayout(project, floor.id, getPlanBounds(textSize)), 1, 1);
      symbolBounds.forEach((bounds) => layout.addObstacle(getBoundsCorners(bounds)));
      for (const part of plan) if (part.type === 'text') layout.addObstacle(getTextOutline(part));
      const heightTask = flatMapInSteps([...points.entries()], ([index, { object, heightText }]) => {
        const callout = {
          lines: [heightText],
          target: getBoundsCenter(symbolBounds[index]),
          targetRadius: (SYMBOL_SIZE * textSize) / 2,
          angle: object.rotation - 90,
        };
        return heightText ? drawCallout(callout, layout, textSize) : [];
      });
      return (yield* cutArchitecturePieces(plan, project, floor, model)).concat(
        symbols.flat(),
        (yield* runSubtask(heightTask, 1, 1)).map((part) => ({ ...part, layer: 'electrical' })),
        drawLegend(getPlanBounds(textSize), legend, textSize),
      );
    }

    return createWholeView(
      {
        kind: 'electricalPlan',
        title: labels.getPlanTitle('electricalPlan', labels.getFloorName(floor)),
        getBounds: (textSize) => addLegendBounds(getPlanBounds(textSize), legend, textSize),
      },
      drawPlan,
    );
  });
}
