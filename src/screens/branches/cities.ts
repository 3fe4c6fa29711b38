import type { Coordinates } from '../../domain/distance';
import { normalizeForSearch } from '../../domain/text';
import type { BranchView, MunicipalityView, StateCode } from '../../services/api/generated';

export interface City extends Coordinates {
  /** The same for every spelling of the name. */
  key: string;
  name: string;
  state: StateCode;
}

function buildCity(name: string, state: StateCode, { lat, lng }: Coordinates): City {
  return { key: normalizeForSearch(name).replace(/[^a-z]+/g, ' '), name, state, lat, lng };
}

/** The state's municipalities and its branches' cities, each once, in alphabetical order. */
export function listCities(
  state: StateCode,
  municipalities: readonly MunicipalityView[],
  branches: readonly BranchView[],
): City[] {
  const cities = [
    ...branches
      .filter((branch) => branch.state === state)
      .map((branch) => buildCity(branch.city, state, branch)),
    // Last, so that a municipality's centre replaces the position of a branch in it.
    ...municipalities.map((municipality) => buildCity(municipality.name, state, municipality)),
  ];
  const citiesByKey = new Map(cities.map((city) => [city.key, city]));
  return [...citiesByKey.values()].sort((first, second) => (first.key < second.key ? -1 : 1));
}
