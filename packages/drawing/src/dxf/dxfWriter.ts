import { type Layer, splitIntoBatches } from '@atrio/engine';

import { expandDimension } from '../primitives/expandDimension';
import type { DimensionPrimitive, LineWeight, Primitive } from '../primitives/primitive';
import { PEN_WIDTHS } from '../svg/printStyle';
import {
  type Block,
  createArc,
  createDimension,
  createPolygonEntities,
  createPolyline,
  createTextEntity,
  DASHED_LINE_TYPE,
  type Entity,
  getLayerName,
} from './dxfEntities';
import {
  formatBlock,
  formatHeader,
  formatObjects,
  formatSection,
  formatSectionStart,
  SECTION_END,
} from './dxfSections';
import { formatTables, type TableSettings } from './dxfTables';
import { CODES, formatTags, HandleSequence, type Tag } from './dxfTags';

const LINE_WEIGHTS_PER_MILLIMETER = 100;
const BLOCKS_PER_CHUNK = 50;

/** Formats the parts of one file, and collects the block that holds the picture of each dimension. */
export class DxfWriter {
  private readonly handles = new HandleSequence();
  private readonly plotStyleHandle = this.handles.createHandle();
  private readonly blocks: Block[] = ['*Model_Space', '*Paper_Space'].map((name) => ({
    name,
    recordHandle: this.handles.createHandle(),
    content: '',
  }));

  /** Yields everything before the first entity. Every dimension must have passed through `formatPrimitive`. */
  *formatFileStart(
    settings: Pick<TableSettings, 'bounds' | 'textSize' | 'displayFormat'>,
  ): Generator<string> {
    const { blocks, plotStyleHandle, handles } = this;
    yield (
      formatSection('HEADER', formatHeader(settings.bounds, settings.displayFormat.unitSystem)) +
      formatSection('CLASSES', '')
    );
    yield formatSection('TABLES', formatTables({ ...settings, blocks, plotStyleHandle }, handles));
    yield formatSectionStart('BLOCKS');
    for (const batch of splitIntoBatches(blocks, BLOCKS_PER_CHUNK))
      yield batch.map((block) => formatBlock(block, handles)).join('');
    yield SECTION_END + formatSectionStart('ENTITIES');
  }

  /** Returns everything after the last entity. */
  formatFileEnd(): string {
    const objects = formatObjects(this.plotStyleHandle, this.handles);
    return SECTION_END + formatSection('OBJECTS', objects) + formatTags([[CODES.type, 'EOF']]);
  }

  formatPrimitive(primitive: Primitive, owner: Block = this.blocks[0]): string {
    return this.createEntities(primitive)
      .map((entity) => this.formatEntity(entity, primitive, owner))
      .join('');
  }

  private createEntities(primitive: Primitive): Entity[] {
    switch (primitive.type) {
      case 'polyline':
        return [createPolyline(primitive.points, false)];
      case 'polygon':
        return createPolygonEntities(primitive);
      case 'arc':
        return [createArc(primitive)];
      case 'text':
        return [createTextEntity(primitive)];
      case 'dimension':
        return [createDimension(primitive, this.addDimensionBlock(primitive).name)];
    }
  }

  private addDimensionBlock(dimension: DimensionPrimitive): Block {
    const block = { name: `*D${this.blocks.length}`, recordHandle: this.handles.createHandle(), content: '' };
    block.content = expandDimension(dimension)
      .map((part) => this.formatPrimitive(part, block))
      .join('');
    this.blocks.push(block);
    return block;
  }

  private formatEntity(
    { type, tags }: Entity,
    { layer, lineWeight, isDashed }: { layer: Layer; lineWeight?: LineWeight; isDashed?: boolean },
    owner: Block,
  ): string {
    const commonTags: Tag[] = [
      [CODES.type, type],
      [CODES.handle, this.handles.createHandle()],
      [CODES.owner, owner.recordHandle],
      [CODES.subclass, 'AcDbEntity'],
      [CODES.layer, getLayerName(layer)],
    ];
    if (isDashed) commonTags.push([CODES.lineType, DASHED_LINE_TYPE]);
    if (lineWeight)
      commonTags.push([CODES.lineWeight, Math.round(PEN_WIDTHS[lineWeight] * LINE_WEIGHTS_PER_MILLIMETER)]);
    return formatTags(commonTags.concat(tags));
  }
}
