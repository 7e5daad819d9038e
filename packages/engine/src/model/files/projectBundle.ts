import { createCustomMaterialId, parseCustomMaterialId } from '@atrio/catalog';
import { z } from 'zod';

import { replaceCustomMaterialIds } from '../materials/materialReferences';
import { mapBuildings } from '../queries/designQueries';
import type { Floor } from '../schemas/floorSchema';
import { createId } from '../schemas/ids';
import type { Project } from '../schemas/projectSchema';
import { MAX_TRACE_IMAGE_COUNT, storedImageSchema, type StoredImage } from '../schemas/traceImageSchema';
import { isRawDocument } from './documentMigrations';
import { parseFields, type DocumentPath } from './projectDocument';
import { ProjectFileError } from './projectFileError';

/** A project with the images that it refers to, as a project file holds them. */
export interface ProjectBundle {
  project: Project;
  images: StoredImage[];
}

const imageFieldsSchema = z.object({
  traceImages: z.array(z.unknown()).max(MAX_TRACE_IMAGE_COUNT).default([]),
});

/** Returns the new id of each photo material that `imageIds` changes. A photo without an entry becomes its color. */
function mapPhotoMaterialIds(project: Project, imageIds: ReadonlyMap<string, string>): Map<string, string> {
  const materialIds = new Map<string, string>();
  for (const { id } of project.customMaterials) {
    const { color, photo } = parseCustomMaterialId(id) ?? {};
    if (!color || !photo) continue;
    const imageId = imageIds.get(photo.imageId);
    const appearance = imageId ? { color, photo: { ...photo, imageId } } : { color };
    if (imageId !== photo.imageId) materialIds.set(id, createCustomMaterialId(appearance, createId()));
  }
  return materialIds;
}

/** Returns `project` with each image id replaced by its entry in `imageIds`. A picture without an entry is removed. */
function mapImageIds(project: Project, imageIds: ReadonlyMap<string, string>): Project {
  const mapFloor = ({ traceImage, ...floor }: Floor): Floor => {
    const imageId = traceImage && imageIds.get(traceImage.imageId);
    return imageId ? { ...floor, traceImage: { ...traceImage, imageId } } : floor;
  };
  const mappedProject = mapBuildings(project, ({ floors }) => ({ floors: floors.map(mapFloor) }));
  return replaceCustomMaterialIds(mappedProject, mapPhotoMaterialIds(project, imageIds));
}

/** Returns the image `imageId` of `project` from its `document`. Throws ProjectFileError if it is missing or invalid. */
export function parseBundledImage(
  document: unknown,
  project: Project,
  imageId: string,
  path: DocumentPath,
): StoredImage {
  const { traceImages } = parseFields(imageFieldsSchema, document, path);
  const index = traceImages.findIndex((image) => isRawDocument(image) && image.id === imageId);
  if (index !== -1)
    return parseFields(storedImageSchema, traceImages[index], [...path, 'traceImages', index]);

  const floorIndex = project.floors.findIndex((floor) => floor.traceImage?.imageId === imageId);
  const materialIndex = project.customMaterials.findIndex(({ id }) => id.endsWith(imageId));
  const referencePath =
    floorIndex === -1
      ? ['customMaterials', materialIndex, 'id']
      : ['floors', floorIndex, 'traceImage', 'imageId'];
  throw new ProjectFileError('danglingReference', { path: [...path, ...referencePath], value: imageId });
}

/** Returns the text of a project file. It omits a picture whose image is missing, so that it can be imported. */
export function serializeProjectBundle({ project, images }: ProjectBundle): string {
  const exportedProject = mapImageIds(project, new Map(images.map(({ id }) => [id, id])));
  return JSON.stringify(images.length > 0 ? { ...exportedProject, traceImages: images } : exportedProject);
}

/** Replaces the image ids of a file, which could equal those of other images on the device. */
export function assignNewImageIds({ project, images }: ProjectBundle): ProjectBundle {
  const newImages = images.map((image) => ({ ...image, id: createId() }));
  const imageIds = new Map(images.map(({ id }, index) => [id, newImages[index].id]));
  return { project: mapImageIds(project, imageIds), images: newImages };
}
