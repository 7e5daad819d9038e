import { groupItems } from '../../foundation/math/collections';
import {
  ELEMENT_COLLECTIONS,
  ELEMENT_KINDS,
  findElement,
  type ElementKind,
  type ElementRef,
} from '../../model/queries/elementRef';
import type { Project } from '../../model/schemas/projectSchema';

/** The entities of a set of elements, in the arrays that a project keeps them in. */
export type ElementSet = Pick<Project, (typeof ELEMENT_COLLECTIONS)[ElementKind]>;

/** Returns the entities of `elements`, each once and in the order of `elements`. */
export function resolveElementSet(project: Project, elements: readonly ElementRef[]): ElementSet {
  const elementsByKind = groupItems(elements, ({ kind }) => kind);
  const entries = ELEMENT_KINDS.map((kind) => {
    const entities = (elementsByKind.get(kind) ?? []).flatMap(
      (element) => findElement(project, element) ?? [],
    );
    return [ELEMENT_COLLECTIONS[kind], [...new Set(entities)]];
  });
  return Object.fromEntries(entries);
}
