export * from './searchTemplates';
export * from './templateSummary';
