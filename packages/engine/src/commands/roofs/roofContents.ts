import { findCarryingRoof } from '../../geometry/object-placement/roofMounting';
import { findRoofSlopeAt } from '../../geometry/roofs/roofLookup';
import { toElementRefs, type ElementRef } from '../../model/queries/elementRef';
import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Roof } from '../../model/schemas/roofSchema';

/** Returns the elements that are moved and copied with `roof`. */
export function getRoofContents(project: Project, roof: Roof): ElementRef[] {
  const floorRoofs = getFloorEntities(project.roofs, roof.floorId);
  const openings = getFloorEntities(project.roofOpenings, roof.floorId).filter(
    ({ position }) => findRoofSlopeAt(project, floorRoofs, position)?.roof.roof === roof,
  );
  const objects = project.objects.filter((object) => findCarryingRoof(project, object)?.roof.roof === roof);
  return [...toElementRefs('roofOpening', openings), ...toElementRefs('object', objects)];
}
