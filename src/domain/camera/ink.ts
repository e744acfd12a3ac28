import type { Size } from './framing';

/** One value a pixel, row by row, from black (0) to white (255). */
export type Greys = Size & { values: Uint8Array };

/** The ground is worked out on a coarser grid, of about this many cells along the longer side. */
const GROUND_CELLS = 240;
/** A cell and its neighbours are wider than a stroke of print. With less contrast than this they are bare. */
const MOST_GRAIN = 36;
/** On a ground that is nearly white or black already, grain would otherwise count as full contrast. */
const LEAST_RANGE = 128;

type Fold = (one: number, other: number) => number;

/** The darkest or lightest pixel of each cell. */
function inCells({ width, height, values }: Greys, cell: number, fold: Fold): Greys {
  const grid = { width: Math.ceil(width / cell), height: Math.ceil(height / cell) };
  const folded = new Uint8Array(grid.width * grid.height).fill(255 - fold(0, 255));
  for (let y = 0; y < height; y += 1)
    for (let x = 0; x < width; x += 1) {
      const at = Math.floor(y / cell) * grid.width + Math.floor(x / cell);
      folded[at] = fold(folded[at] as number, values[y * width + x] as number);
    }
  return { ...grid, values: folded };
}

function neighboursOf(at: number, { width, height }: Size): number[] {
  const [column, row] = [at % width, Math.floor(at / width)];
  const neighbours: number[] = [];
  for (let y = Math.max(0, row - 1); y <= Math.min(height - 1, row + 1); y += 1)
    for (let x = Math.max(0, column - 1); x <= Math.min(width - 1, column + 1); x += 1)
      neighbours.push(y * width + x);
  return neighbours;
}

/** The darkest or lightest of each cell and its neighbours. */
const widened = (grid: Greys, fold: Fold): Uint8Array =>
  grid.values.map((own, at) =>
    neighboursOf(at, grid).reduce((grey, next) => fold(grey, grid.values[next] as number), own),
  );

/** The grey under each cell: that of the nearest bare one. Null for a picture too grainy to have any. */
function groundOf(picture: Greys, cell: number): Greys | null {
  const grid = inCells(picture, cell, Math.min);
  const darkest = widened(grid, Math.min);
  const lightest = widened(inCells(picture, cell, Math.max), Math.max);
  const values = darkest.map((grey, at) => (grey + (lightest[at] as number)) / 2);
  const reached = new Set([...values.keys()].filter((at) => lightest[at]! - darkest[at]! <= MOST_GRAIN));
  for (const at of reached)
    for (const next of neighboursOf(at, grid).filter((each) => !reached.has(each))) {
      values[next] = values[at] as number;
      reached.add(next);
    }
  return reached.size > 0 ? { ...grid, values } : null;
}

/** All print as dark on white, whether it was darker or lighter than its ground. One pack may have both. */
export function darkOnWhite(picture: Greys): Greys {
  const { width, height } = picture;
  const cell = Math.ceil(Math.max(width, height) / GROUND_CELLS);
  const ground = groundOf(picture, cell);
  if (!ground) return picture;

  // Beside the edge of a panel either side is ground, so that the edge is not taken for print.
  const [darkest, lightest] = [widened(ground, Math.min), widened(ground, Math.max)];
  const values = picture.values.map((grey, pixel) => {
    const at = Math.floor(pixel / width / cell) * ground.width + Math.floor((pixel % width) / cell);
    const [dark, light] = [darkest[at] as number, lightest[at] as number];
    const darker = (dark - grey) / Math.max(dark, LEAST_RANGE);
    const lighter = (grey - light) / Math.max(255 - light, LEAST_RANGE);
    return 255 * (1 - Math.max(0, darker, lighter));
  });
  return { width, height, values };
}

/** In pixels. Small enough that a tilted line stays within its own band. */
const TILE = 96;

const unevenness = (sums: Float64Array): number => sums.reduce((total, sum) => total + sum * sum, 0);

/** Whether the lines of dark print run up and down: ink is spread most unevenly across the lines. */
export function liesSideways({ width, height, values }: Greys): boolean {
  let lead = 0;
  for (let top = 0; top + TILE <= height; top += TILE / 2)
    for (let left = 0; left + TILE <= width; left += TILE / 2) {
      const [rows, columns] = [new Float64Array(TILE), new Float64Array(TILE)];
      for (let y = 0; y < TILE; y += 1)
        for (let x = 0; x < TILE; x += 1) {
          const ink = 255 - (values[(top + y) * width + left + x] as number);
          rows[y]! += ink;
          columns[x]! += ink;
        }
      lead += unevenness(columns) - unevenness(rows);
    }
  return lead > 0;
}
