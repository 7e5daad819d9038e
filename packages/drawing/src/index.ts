export { exportDxf } from './dxf/exportDxf';
export {
  createMonochromePalette,
  DARK_PALETTES,
  getFillColor,
  getTextColor,
  type Palette,
  PALETTES,
} from './palettes/palettes';
export { createFloorPlan } from './plan/createFloorPlan';
export { getLabelBounds } from './plan/labelLayout';
export type { PlanOptions } from './plan/planOptions';
export { drawElevator } from './plan/symbols/elevatorSymbols';
export { drawObject } from './plan/symbols/itemSymbol';
export { drawKitchenRun } from './plan/symbols/kitchenSymbols';
export { drawNoteArrow, getNoteBounds } from './plan/symbols/noteSymbol';
export { drawOpening, drawOpenings } from './plan/symbols/openingSymbols';
export { getRoofOpeningLines } from './plan/symbols/roofOpeningSymbols';
export { drawStair } from './plan/symbols/stairSymbols';
export { drawWalls } from './plan/wallPrimitives';
export { type BrochurePage, createBrochure } from './presentation/brochure';
export { getPresentedFloors } from './presentation/presentedFloors';
export {
  createPresentationPlan,
  type PresentationInput,
  type PresentationPlan,
} from './presentation/presentationPlan';
export { PLAN_STYLES, type PlanStyle } from './presentation/planStyles';
export { expandDimension, getDimensionText } from './primitives/expandDimension';
export { ALIGNMENT_RATIOS, getTextBounds, measureText } from './primitives/measureText';
export {
  type ArcPrimitive,
  BACKING_HEIGHT,
  BACKING_PADDING,
  type DimensionPrimitive,
  type LineWeight,
  type PolygonPrimitive,
  type PolylinePrimitive,
  type Primitive,
  type TextPrimitive,
} from './primitives/primitive';
export { getArcSweep, getPrimitiveBounds } from './primitives/primitiveBounds';
export { createSheets } from './sheets/createSheets';
export { type PageSize, PAPER_NAMES, type PaperName } from './sheets/paper';
export { createQuoteSheets } from './sheets/quoteSheets';
export { findSheetKinds, NoSheetsError } from './views/sheetKinds';
export type { Sheet, SheetInput, SheetLabels } from './sheets/sheet';
export { formatSvgElements } from './svg/formatSvg';
export { createPrintDocument, renderSheetSvg, type SheetImage } from './svg/printDocument';
export { PRINT_PALETTE } from './svg/printStyle';
export { getWallFixtures } from './views/roomWalls';
export { drawSectionLine, findSectionLines, moveSectionLine, type SectionLine } from './views/sectionLines';
export { SHEET_KINDS, type SheetKind } from './views/view';
