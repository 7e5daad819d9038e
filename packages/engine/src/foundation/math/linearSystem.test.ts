import { solveEquations } from './linearSystem';

/** Returns the form of `Σ coefficient × variable = value`. */
function buildEquation(coefficients, value) {
  const terms = Object.entries(coefficients).map(([variable, coefficient]) => ({ variable, coefficient }));
  return { terms, constant: -value };
}

function solveByName(equations, costs = {}) {
  return Object.fromEntries(solveEquations(equations, (variable) => costs[variable] ?? 1));
}

describe('solveEquations', () => {
  it('solves a determined system', () => {
    const equations = [buildEquation({ x: 1, y: 1 }, 5), buildEquation({ x: 1, y: -1 }, 1)];
    expect(solveByName(equations)).toEqual({ x: 3, y: 2 });
  });

  it('ignores an equation that contradicts an earlier one', () => {
    expect(solveByName([buildEquation({ x: 1 }, 2), buildEquation({ x: 1 }, 3)])).toEqual({ x: 2 });
  });

  it('changes only the cheaper of two variables', () => {
    expect(solveByName([buildEquation({ x: 1, y: 1 }, 4)], { x: 2 })).toEqual({ y: 4 });
  });

  it('counts the cost of the variables that have to follow', () => {
    const equations = [buildEquation({ x: 1, y: 1 }, 4), buildEquation({ x: 1, z: -1 }, 0)];
    expect(solveByName(equations, { y: 1.5 }).y).toBe(4);
  });
});
