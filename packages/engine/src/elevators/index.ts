export * from './elevatorSchema';
