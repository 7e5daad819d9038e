export * from './printDocument';
export { PRINT_PALETTE } from './printStyle';
