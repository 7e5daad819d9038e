export * from './ar';
export * from './exporters';
