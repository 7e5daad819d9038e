import * as engine from '@atrio/engine';

import type { CommandContext, CommandDefinitions } from './commandDefinition';

function getAllElements({ project }: CommandContext): engine.ElementRef[] {
  return project.floors.flatMap(({ id }) => engine.getFloorElements(project, id));
}

export const ELEMENT_COMMANDS: CommandDefinitions = {
  moveElement: {
    getMovedElements: ({ element }) => [element],
    run: ({ project, element, delta }) => engine.moveElement(project, element, delta),
  },
  rotateElement: {
    getMovedElements: ({ element }) => [element],
    run: ({ project, element, degrees }) => engine.rotateElement(project, element, degrees),
  },
  moveElementToFloor: {
    getMovedElements: ({ element }) => [element],
    run: ({ project, element, flag }) =>
      engine.moveElementToFloor(project, element, project.floors[flag ? 0 : project.floors.length - 1].id),
  },
  transformElements: {
    getMovedElements: ({ elements }) => elements,
    run: ({ project, elements, flag, delta, degrees, start }) =>
      engine.transformElements(
        project,
        elements,
        flag ? engine.createTranslation(delta) : engine.createRotation(degrees, start),
      ),
  },
  transformHouse: {
    keepsQuantities: true,
    keepsLockedLengths: true,
    getMovedElements: getAllElements,
    run: (context) =>
      context.flag
        ? engine.mirrorElements(context.project, getAllElements(context))
        : engine.rotateElements(context.project, getAllElements(context), context.degrees),
  },
  duplicateElements: {
    addedKinds: engine.ELEMENT_KINDS,
    run: ({ project, element, elements, flag }) =>
      engine.duplicateElements(project, flag ? [element] : elements),
  },
  mirrorElements: {
    getMovedElements: ({ elements }) => elements,
    run: ({ project, elements }) => engine.mirrorElements(project, elements),
  },
  pasteElements: {
    addedKinds: engine.ELEMENT_KINDS,
    run: ({ project, floorId, elements }) =>
      engine.pasteElements(project, { project, floorId, elements }, project.floors[0].id),
  },
  deleteElements: {
    getDeletedElements: ({ elements }) => elements,
    run: ({ project, elements }) => engine.deleteElements(project, elements),
  },
  deleteElement: {
    getDeletedElements: ({ element }) => [element],
    run: ({ project, element }) => engine.deleteElement(project, element),
  },
};
