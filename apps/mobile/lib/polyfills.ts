// three's CommonJS entry calls process.emitWarning on load, and React Native does not define it.
process.emitWarning ??= (): void => {};
