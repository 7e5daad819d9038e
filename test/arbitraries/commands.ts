import fc from 'fast-check';

import { addVectors, type Command, type Point } from '@atrio/engine';

import { ANNOTATION_COMMANDS } from './command-areas/annotationCommands';
import { CIRCULATION_COMMANDS } from './command-areas/circulationCommands';
import {
  commandInput,
  createContext,
  type CommandDefinitions,
  type CommandInput,
} from './command-areas/commandDefinition';
import { ELEMENT_COMMANDS } from './command-areas/elementCommands';
import { FINISH_COMMANDS } from './command-areas/finishCommands';
import { FLOOR_COMMANDS } from './command-areas/floorCommands';
import { KITCHEN_COMMANDS } from './command-areas/kitchenCommands';
import { OBJECT_COMMANDS } from './command-areas/objectCommands';
import { OPENING_COMMANDS } from './command-areas/openingCommands';
import { ROOF_COMMANDS } from './command-areas/roofCommands';
import { ROOM_COMMANDS } from './command-areas/roomCommands';
import { SCALE_COMMANDS } from './command-areas/scaleCommands';
import { TERRAIN_COMMANDS } from './command-areas/terrainCommands';
import { WALL_COMMANDS } from './command-areas/wallCommands';

export const COMMANDS: CommandDefinitions = {
  ...ANNOTATION_COMMANDS,
  ...CIRCULATION_COMMANDS,
  ...ELEMENT_COMMANDS,
  ...FINISH_COMMANDS,
  ...FLOOR_COMMANDS,
  ...OBJECT_COMMANDS,
  ...KITCHEN_COMMANDS,
  ...OPENING_COMMANDS,
  ...ROOF_COMMANDS,
  ...ROOM_COMMANDS,
  ...SCALE_COMMANDS,
  ...TERRAIN_COMMANDS,
  ...WALL_COMMANDS,
};

export type CommandStep = [commandName: string, input: CommandInput];

export const commandStep: fc.Arbitrary<CommandStep> = fc.tuple(
  fc.noBias(fc.constantFrom(...Object.keys(COMMANDS))),
  commandInput,
);

export const commandSequence: fc.Arbitrary<CommandStep[]> = fc.array(commandStep, {
  maxLength: 40,
  size: 'max',
});

/** `origin` is added to the positions of the step. */
export function createCommand([commandName, input]: CommandStep, origin: Point = [0, 0]): Command {
  const [start, end] = [input.start, input.end].map((point) => addVectors(point, origin));
  return (project) => COMMANDS[commandName].run(createContext(project, { ...input, start, end }));
}
