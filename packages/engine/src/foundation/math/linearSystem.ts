import { findMinimum } from './collections';
import { sumBy } from './scalar';

/** The sum of `constant` and of each variable times its coefficient. A variable may occur in several terms. */
export interface LinearForm<Variable> {
  terms: { variable: Variable; coefficient: number }[];
  constant: number;
}

/** A linear form with one coefficient for each variable. */
interface Row<Variable> {
  coefficients: Map<Variable, number>;
  constant: number;
}

/** The value of each dependent variable, as a form of the free variables. The free variables are 0. */
type Tableau<Variable> = Map<Variable, Row<Variable>>;

const ROUNDING_ERROR = 1e-9;
/** Solving for a variable with a smaller coefficient would turn a small disagreement into a large value. */
const MIN_PIVOT_COEFFICIENT = 0.02;

export function createConstantForm<Variable>(constant: number): LinearForm<Variable> {
  return { terms: [], constant };
}

export function createVariableForm<Variable>(variable: Variable): LinearForm<Variable> {
  return { terms: [{ variable, coefficient: 1 }], constant: 0 };
}

export function scaleForm<Variable>(form: LinearForm<Variable>, factor: number): LinearForm<Variable> {
  return {
    terms: form.terms.map(({ variable, coefficient }) => ({ variable, coefficient: coefficient * factor })),
    constant: form.constant * factor,
  };
}

export function subtractForms<Variable>(
  a: LinearForm<Variable>,
  b: LinearForm<Variable>,
): LinearForm<Variable> {
  return { terms: a.terms.concat(scaleForm(b, -1).terms), constant: a.constant - b.constant };
}

/** A variable that `values` lacks is 0. */
export function evaluateForm<Variable>(
  { terms, constant }: LinearForm<Variable>,
  values: ReadonlyMap<Variable, number>,
): number {
  return terms.reduce((sum, term) => sum + term.coefficient * (values.get(term.variable) ?? 0), constant);
}

function addTerm<Variable>({ coefficients }: Row<Variable>, variable: Variable, coefficient: number): void {
  const sum = (coefficients.get(variable) ?? 0) + coefficient;
  if (Math.abs(sum) < ROUNDING_ERROR) coefficients.delete(variable);
  else coefficients.set(variable, sum);
}

function addRow<Variable>(target: Row<Variable>, row: Row<Variable>, factor: number): void {
  target.constant += row.constant * factor;
  row.coefficients.forEach((coefficient, variable) => addTerm(target, variable, coefficient * factor));
}

/** Returns `form` in terms of the free variables. */
function reduceForm<Variable>(tableau: Tableau<Variable>, form: LinearForm<Variable>): Row<Variable> {
  const row: Row<Variable> = { coefficients: new Map(), constant: form.constant };
  form.terms.forEach(({ variable, coefficient }) => {
    const definition = tableau.get(variable);
    if (definition) addRow(row, definition, coefficient);
    else addTerm(row, variable, coefficient);
  });
  return row;
}

function getCoefficient<Variable>(row: Row<Variable>, variable: Variable): number {
  return row.coefficients.get(variable) ?? 0;
}

/** Solves `equation = 0` for the free variable `pivot`, which becomes dependent. */
function eliminateVariable<Variable>(
  tableau: Tableau<Variable>,
  equation: Row<Variable>,
  pivot: Variable,
): void {
  const definition: Row<Variable> = { coefficients: new Map(), constant: 0 };
  addRow(definition, equation, -1 / getCoefficient(equation, pivot));
  definition.coefficients.delete(pivot);
  tableau.forEach((row) => {
    const coefficient = row.coefficients.get(pivot);
    if (coefficient === undefined) return;
    row.coefficients.delete(pivot);
    addRow(row, definition, coefficient);
  });
  tableau.set(pivot, definition);
}

/** Returns the free variable that lowers the total cost most by taking the value that makes a dependent one 0. */
function findBestExchange<Variable>(
  tableau: Tableau<Variable>,
  getCost: (variable: Variable) => number,
): { free: Variable; dependent: Variable; row: Row<Variable> } | undefined {
  const entries = Array.from(tableau, ([dependent, row]) => ({ dependent, row }));
  const isNonzero = ({ row }: { row: Row<Variable> }): boolean => Math.abs(row.constant) > ROUNDING_ERROR;
  const freeVariables = new Set(entries.filter(isNonzero).flatMap(({ row }) => [...row.coefficients.keys()]));
  const exchanges = [...freeVariables].flatMap((free) => {
    const affectedEntries = entries.filter(({ row }) => row.coefficients.has(free));
    const getTotalCost = (value: number): number =>
      getCost(free) * Math.abs(value) +
      sumBy(
        affectedEntries,
        ({ dependent, row }) =>
          getCost(dependent) * Math.abs(row.constant + getCoefficient(row, free) * value),
      );
    const currentCost = getTotalCost(0);
    return affectedEntries.filter(isNonzero).map(({ dependent, row }) => ({
      free,
      dependent,
      row,
      costChange: getTotalCost(-row.constant / getCoefficient(row, free)) - currentCost,
    }));
  });
  return findMinimum(exchanges, ({ costChange }) => costChange, -ROUNDING_ERROR);
}

/**
 * Returns values for which each of the `equations` is 0, except those that contradict earlier ones. Among the
 * solutions it descends to a low sum of `getCost(variable) * |value|`, in which most variables are 0.
 */
export function solveEquations<Variable>(
  equations: LinearForm<Variable>[],
  getCost: (variable: Variable) => number,
): Map<Variable, number> {
  const tableau: Tableau<Variable> = new Map();
  for (const equation of equations) {
    const row = reduceForm(tableau, equation);
    const pivot = findMinimum(
      [...row.coefficients.keys()],
      (variable) => -Math.abs(getCoefficient(row, variable)),
      -MIN_PIVOT_COEFFICIENT,
    );
    if (pivot !== undefined) eliminateVariable(tableau, row, pivot);
  }

  for (let exchangeCount = 0; exchangeCount < equations.length; exchangeCount++) {
    const exchange = findBestExchange(tableau, getCost);
    if (!exchange) break;
    const { free, dependent, row } = exchange;
    tableau.delete(dependent);
    addTerm(row, dependent, -1);
    eliminateVariable(tableau, row, free);
  }
  return new Map(Array.from(tableau, ([variable, { constant }]) => [variable, constant]));
}
