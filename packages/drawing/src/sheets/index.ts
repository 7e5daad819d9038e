export * from './createSheets';
export { PAPER_NAMES, PAPER_SIZES, type PaperName } from './paper';
export type { Sheet, SheetInput, SheetLabels } from './sheet';
