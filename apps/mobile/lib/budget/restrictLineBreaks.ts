/** Replaces the spaces of `equation` with no-break spaces, so that it wraps only before +, −, ÷ or =. */
export function restrictLineBreaks(equation: string): string {
  return equation.replace(/ (?![+−÷=])/g, '\u00a0');
}
