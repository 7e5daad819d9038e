import { isDeepEqual } from '../../foundation/caches/equality';
import { getArcLength } from '../../foundation/math/arc';
import { groupItems } from '../../foundation/math/collections';
import { isInInterval } from '../../foundation/math/interval';
import { roundToStep, TOLERANCE } from '../../foundation/math/scalar';
import type { RunOpening } from '../../geometry/openings/curveLayout';
import { getChordInterval, getJambWidth, getOpeningSlot } from '../../geometry/openings/curveOpenings';
import { getWallOpenings } from '../../geometry/openings/openingQueries';
import { getPreferredChordLength } from '../../geometry/walls/arcWalls';
import { getWallLength } from '../../geometry/walls/wallAxis';
import { findWallCurve, getCurves, type WallCurve } from '../../geometry/walls/wallCurves';
import { getFloorWallGraph } from '../../geometry/walls/wallGraph';
import { findEntity } from '../../model/queries/entities';
import { createId } from '../../model/schemas/ids';
import type { Project } from '../../model/schemas/projectSchema';
import { MIN_WALL_LENGTH, type Wall } from '../../model/schemas/wallSchema';
import { acceptEdit, chainCommands, type Edit, type EditResult } from '../entities/editResult';
import { updateEntities } from '../entities/entityWriters';
import { rejectInvalidArc, writeCurve } from './curveWriters';

/** A chord or a jamb is kept until it differs from its preferred length by this factor. */
const MAX_LENGTH_FACTOR = 2;

function isSmoothChord({ arc }: WallCurve, chord: Wall): boolean {
  return getWallLength(chord) <= MAX_LENGTH_FACTOR * getPreferredChordLength(arc);
}

/** Returns true if `chord` is short enough to look smooth, or else holds exactly one opening between its jambs. */
function isRegularChord(project: Project, curve: WallCurve, chord: Wall): boolean {
  const length = getWallLength(chord);
  const [opening, ...otherOpenings] = getWallOpenings(project, chord.id);
  if (!opening) return length >= MIN_WALL_LENGTH && isSmoothChord(curve, chord);
  const jambRange = {
    start: getJambWidth(chord) / MAX_LENGTH_FACTOR,
    end: getJambWidth(chord) * MAX_LENGTH_FACTOR,
  };
  const jambWidths = [opening.offset, length - opening.offset - opening.width];
  return otherOpenings.length === 0 && jambWidths.every((width) => isInInterval(width, jambRange));
}

/** Returns the openings of `curve`, the edited ones last. One whose chord was edited stays centered on that chord. */
function getRequestedOpenings(
  previousProject: Project,
  project: Project,
  { arc, chords }: WallCurve,
): RunOpening[] {
  const isEdited = ({ opening }: RunOpening): boolean =>
    opening !== findEntity(previousProject, 'openings', opening.id);
  return chords
    .flatMap((chord) =>
      getWallOpenings(project, chord.id).map((opening) => {
        const isChordEdited = chord !== findEntity(previousProject, 'walls', chord.id);
        const { start, end } = isChordEdited
          ? getChordInterval(arc, chord)
          : getOpeningSlot(arc, chord, opening);
        return { opening, centerRatio: (start + end) / 2 / getArcLength(arc) };
      }),
    )
    .sort((a, b) => Number(isEdited(a)) - Number(isEdited(b)));
}

function getChordSizes(project: Project, chord: Wall): number[] {
  const openingSizes = getWallOpenings(project, chord.id).flatMap(({ offset, width }) => [offset, width]);
  return [getWallLength(chord), chord.thickness, ...openingSizes].map((size) => roundToStep(size, TOLERANCE));
}

/** Returns false for a curve that was only moved as a whole, given other finishes, or added with all its openings. */
function isCurveEdited(previousProject: Project, project: Project, curve: WallCurve): boolean {
  return curve.chords.some((chord) => {
    const previousChord = findEntity(previousProject, 'walls', chord.id);
    return previousChord
      ? !isDeepEqual(getChordSizes(project, chord), getChordSizes(previousProject, previousChord))
      : !isSmoothChord(curve, chord) && getWallOpenings(project, chord.id).length === 0;
  });
}

/** Returns true if `curve` was scaled with its chords, as by moving an end. Its openings keep their widths. */
function isCurveScaled(previousProject: Project, { arc, chords }: WallCurve): boolean {
  const previousArc = findWallCurve(previousProject, chords[0].id)?.arc;
  return (
    previousArc !== undefined &&
    Math.abs(arc.sweep - previousArc.sweep) < TOLERANCE &&
    Math.abs(getArcLength(arc) - getArcLength(previousArc)) > TOLERANCE
  );
}

function syncCurve(previousProject: Project, project: Project, wallId: string): EditResult {
  const curve = findWallCurve(project, wallId);
  if (!curve || !isCurveEdited(previousProject, project, curve)) return acceptEdit(project);
  const { arc, chords } = curve;
  if (
    !isCurveScaled(previousProject, curve) &&
    chords.every((chord) => isRegularChord(project, curve, chord))
  )
    return rejectInvalidArc(chords[0], arc) ?? acceptEdit(project);
  return writeCurve(project, chords, arc, getRequestedOpenings(previousProject, project, curve));
}

/** Gives a new `arcId` to each curve that repeats that of an earlier one: a copy, or the second part of a cut curve. */
function assignArcIds(project: Project, curves: WallCurve[]): EditResult {
  const repeatedCurves = [...groupItems(curves, ({ chords }) => chords[0].arcId).values()].flatMap((group) =>
    group.slice(1),
  );
  const changes = repeatedCurves.flatMap(({ chords }) => {
    const arcId = createId();
    return chords.map(({ id }) => [id, { arcId }] as const);
  });
  return updateEntities(project, 'walls', new Map(changes));
}

/** Divides each curve that was edited since `previousProject` into chords again, where they no longer suit it. */
export function syncCurves(previousProject: Project, project: Project): EditResult {
  if (project.walls === previousProject.walls && project.openings === previousProject.openings)
    return acceptEdit(project);
  const floorIds = new Set(project.walls.filter(({ arcId }) => arcId).map(({ floorId }) => floorId));
  const curves = [...floorIds].flatMap((floorId) => getCurves(getFloorWallGraph(project, floorId).bodies));
  return chainCommands(
    assignArcIds(project, curves),
    ...curves.map(
      ({ chords }): Edit =>
        (next) =>
          syncCurve(previousProject, next, chords[0].id),
    ),
  );
}
