export * from './conversions';
export * from './lengthFormat';
export * from './numberFormat';
export * from './parseLength';
export * from './parseNumber';
