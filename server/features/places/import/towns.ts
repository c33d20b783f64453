import { offsetOf, type Point } from '@meal-decider/core/places/geometry';

import { cityIn, readCityFile } from '../geocode/city-file';

export interface Town extends Point {
  name: string;
  country: string;
  /** How far the town reaches compared with others; it grows with the population. */
  reach: number;
}

const CELLS_PER_DEGREE = 4;
const COLUMNS = 360 * CELLS_PER_DEGREE;
const SEARCH_RINGS = [1, 4, 12];

function cellOf({ lat, lng }: Point, rowsUp = 0, columnsEast = 0): number {
  const row = Math.floor((lat + 90) * CELLS_PER_DEGREE) + rowsUp;
  const column = (Math.floor((lng + 180) * CELLS_PER_DEGREE) + columnsEast + COLUMNS) % COLUMNS;
  return row * COLUMNS + column;
}

/**
 * Returns a function that names the town around a point. Extracts carry no usable boundaries,
 * so it is the nearest town, with larger ones reaching further.
 */
export async function loadTowns(): Promise<(point: Point) => Town | null> {
  const cells = new Map<number, Town[]>();
  const file = await readCityFile();
  for (const number of file.population.keys()) {
    const { name, country, lat, lng, population, isSection } = cityIn(file, number);
    if (isSection) continue;
    const town = { name, country, lat, lng, reach: Math.cbrt(Math.max(500, population)) };
    const cell = cells.get(cellOf(town));
    if (cell) cell.push(town);
    else cells.set(cellOf(town), [town]);
  }

  return (point) => {
    let best: Town | null = null;
    let bestRemoteness = Infinity;
    for (const rings of SEARCH_RINGS) {
      for (let up = -rings; up <= rings; up++) {
        for (let across = -rings; across <= rings; across++) {
          for (const town of cells.get(cellOf(point, up, across)) ?? []) {
            const { east, north } = offsetOf(town, point);
            const remoteness = (east ** 2 + north ** 2) / town.reach ** 2;
            if (remoteness >= bestRemoteness) continue;
            best = town;
            bestRemoteness = remoteness;
          }
        }
      }
      if (best) break;
    }
    return best;
  };
}
