export * from './environment';
export { getSkySwatch } from './skyPalette';
