/** The sum of `factor` × unknown `index` equals `value`. */
interface Equation {
  terms: { index: number; factor: number }[];
  value: number;
}

const MIN_SQUARED_GRADIENT = 1e-12;
const MAX_ITERATION_COUNT = 20_000;

function getSquaredLength(vector: number[]): number {
  return vector.reduce((sum, value) => sum + value * value, 0);
}

/** Solves `equations` by conjugate gradients. What they leave undetermined keeps its value from `initialValues`. */
export function solveLeastSquares(equations: Equation[], initialValues: number[]): number[] {
  const evaluateEquations = (values: number[]): number[] =>
    equations.map(({ terms }) => terms.reduce((sum, { index, factor }) => sum + factor * values[index], 0));
  function getGradient(values: number[]): number[] {
    const gradient = values.map(() => 0);
    evaluateEquations(values).forEach((sum, row) => {
      for (const { index, factor } of equations[row].terms)
        gradient[index] += factor * (equations[row].value - sum);
    });
    return gradient;
  }

  let values = initialValues;
  let step = getGradient(values);
  let squaredGradient = getSquaredLength(step);
  for (let count = 0; count < MAX_ITERATION_COUNT && squaredGradient > MIN_SQUARED_GRADIENT; count++) {
    const stepSize = squaredGradient / getSquaredLength(evaluateEquations(step));
    values = values.map((value, index) => value + stepSize * step[index]);
    const gradient = getGradient(values);
    const ratio = getSquaredLength(gradient) / squaredGradient;
    step = gradient.map((value, index) => value + ratio * step[index]);
    squaredGradient *= ratio;
  }
  return values;
}
