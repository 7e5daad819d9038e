export * from './traceImageCommands';
export * from './traceImageQueries';
export * from './traceImageSchema';
