export * from './templateSummary';
