import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import { memoised } from './memoised';
import { dot, type Series } from './series';
import type { SpellFilter } from './spells';

/** Totals are whole numbers given by feel, so even a diary without noise counts as having this much. */
const LEAST_SQUARED_NOISE = 1;

/**
 * A Bayesian regression of the symptoms on some terms, for one kind of spell. A term is scaled so that the
 * prior of its coefficient is normal with the spread of the noise.
 */
export interface Regression {
  /** The log of the marginal likelihood, up to a constant. */
  logEvidence: number;
  /** The log of the Bayes factor for one more term, which can only raise symptoms. */
  logGainFrom(term: Series): number;
  including(term: Series): Regression;
  /** How much each observation speaks for a further term: the residuals, with the spells taken out. */
  unexplained(): Series;
}

/** A series' surprises, and its row in the Cholesky factor of the terms' products. */
interface Placement {
  surprises: Series;
  coordinates: number[];
}

interface Projection extends Placement {
  /** The squared length of the part that the terms don't cover. */
  remainder: number;
  /** That part's product with the same part of the symptoms. */
  agreement: number;
}

/** The standard normal distribution function, to within 0.01. */
const logChanceAboveZero = (z: number): number => -Math.log1p(Math.exp(-1.7 * Math.max(z, -100)));

const productOfRemainders = (a: Placement, b: Placement): number =>
  dot(a.surprises, b.surprises) - dot(a.coordinates, b.coordinates);

export function regress(symptoms: Series, background: readonly Series[], spells: SpellFilter): Regression {
  const columns = background.map(spells.surprises);
  const products = Matrix.eye(columns.length);
  columns.forEach((a, row) => {
    for (let column = 0; column <= row; column += 1) {
      const product = products.get(row, column) + dot(a, columns[column]!);
      products.set(row, column, product).set(column, row, product);
    }
  });
  const factor = new CholeskyDecomposition(products).lowerTriangularMatrix.to2DArray();

  function place(series: Series): Placement {
    const surprises = spells.surprises(series);
    const coordinates: number[] = [];
    factor.forEach((row, index) => {
      coordinates.push((dot(columns[index]!, surprises) - dot(coordinates, row)) / row[index]!);
    });
    return { surprises, coordinates };
  }
  const placedSymptoms = place(symptoms);
  const projectOnBackground = memoised((series: Series): Projection => {
    const placed = series === symptoms ? placedSymptoms : place(series);
    return {
      ...placed,
      remainder: productOfRemainders(placed, placed),
      agreement: productOfRemainders(placed, placedSymptoms),
    };
  });

  function fit(
    terms: readonly Series[],
    rows: readonly number[][],
    project: (series: Series) => Projection,
  ): Regression {
    const target = project(symptoms);
    const noise = target.remainder + LEAST_SQUARED_NOISE;
    const count = symptoms.length;
    const logDeterminant = rows.reduce(
      (sum, row, index) => sum + 2 * Math.log(row[index]!),
      spells.logDeterminant,
    );
    return {
      logEvidence: -(logDeterminant + count * Math.log(noise)) / 2,
      logGainFrom(term) {
        const { remainder, agreement } = project(term);
        const precision = remainder + 1;
        const noiseLeft = noise - agreement ** 2 / precision;
        const z = agreement / Math.sqrt((precision * noiseLeft) / count);
        return (
          (count * Math.log(noise / noiseLeft) - Math.log(precision)) / 2 + Math.LN2 + logChanceAboveZero(z)
        );
      },
      including: memoised((term: Series) => {
        const added = project(term);
        const pivot = Math.sqrt(added.remainder + 1);
        const projectFurther = memoised((series: Series): Projection => {
          const before = project(series);
          const coordinate = productOfRemainders(before, added) / pivot;
          return {
            surprises: before.surprises,
            coordinates: [...before.coordinates, coordinate],
            remainder: before.remainder - coordinate ** 2,
            agreement: before.agreement - (coordinate * added.agreement) / pivot,
          };
        });
        return fit([...terms, added.surprises], [...rows, [...added.coordinates, pivot]], projectFurther);
      }),
      unexplained() {
        const coefficients = target.coordinates.slice();
        const residuals = target.surprises.slice();
        for (let last = terms.length - 1; last >= 0; last -= 1) {
          const row = rows[last]!;
          const values = terms[last]!;
          const coefficient = coefficients[last]! / row[last]!;
          for (let index = 0; index < last; index += 1) coefficients[index]! -= coefficient * row[index]!;
          for (let index = 0; index < count; index += 1) residuals[index]! -= coefficient * values[index]!;
        }
        return spells.traceBack(residuals);
      },
    };
  }
  return fit(columns, factor, projectOnBackground);
}
