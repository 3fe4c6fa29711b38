import type { BranchView } from '../../services/api/generated';
import { listCities } from './cities';

function buildBranchIn(city: string, state = 'MG') {
  return { city, state, lat: -1, lng: -1 } as BranchView;
}

function buildMunicipality(name: string) {
  return { ibgeCode: '3100000', name, lat: -2, lng: -2 };
}

it("merges the state's branch cities into its municipalities, ignoring accents in the order", () => {
  const branches = [buildBranchIn('Betim'), buildBranchIn('Santos', 'SP')];

  const cities = listCities('MG', ['Sabará', 'Água Boa'].map(buildMunicipality), branches);

  expect(cities.map(({ name }) => name)).toEqual(['Água Boa', 'Betim', 'Sabará']);
});

it('lists a city once, at its centre, however a branch spells it', () => {
  const branches = [buildBranchIn('SAO JOAO DEL-REI')];

  const cities = listCities('MG', [buildMunicipality('São João del Rei')], branches);

  expect(cities).toMatchObject([{ name: 'São João del Rei', lat: -2 }]);
});
