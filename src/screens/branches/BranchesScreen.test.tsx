import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { AppState, Platform } from 'react-native';

import type { FakeAdapters } from '../../../dev/fakes';
import { buildBranch } from '../../../dev/memoryApi/branches';
import type { Coordinates } from '../../domain/distance';
import { renderScreen, setIsOnline } from '../../test/renderScreen';

const MANAUS = { lat: -3.12, lng: -60.02 };

function renderBranches(location: Partial<FakeAdapters['location']> = {}) {
  return renderScreen('Branches', {
    arrange: ({ adapters }) => Object.assign(adapters.location, location),
  });
}

function findButton(name: string) {
  return screen.findByRole('button', { name });
}

async function findBranchNames(): Promise<string[]> {
  const headings = await screen.findAllByRole('heading', { name: /^Agência / });
  return headings.map((heading) => heading.props.children);
}

async function chooseCity(state: string, cityKey: string): Promise<void> {
  await screen.findByText('Estado');
  fireEvent(screen.getByText('Estado'), 'change', state);
  await waitFor(() => expect(screen.queryByText(/^Carregando as outras/)).toBeNull());
  fireEvent(screen.getByText('Cidade'), 'change', cityKey);
}

/** Renders with a fix that arrives when the test calls `deliverFix`, and passes the timeout. */
async function renderWithLateFix() {
  let resolve: (fix: Coordinates) => void;
  const position = new Promise<Coordinates>((resolvePosition) => {
    resolve = resolvePosition;
  });
  await renderBranches({ permission: 'granted', position });
  await screen.findByText('Procurando sua localização…');
  await act(async () => jest.advanceTimersByTime(10_000));
  return { deliverFix: (fix: Coordinates) => act(async () => resolve(fix)) };
}

it('explains the use of the location before the system asks', async () => {
  const { adapters } = await renderBranches();

  expect(await screen.findByText(/Ela não sai do seu celular/)).toBeOnTheScreen();
  expect(adapters.location.promptCount).toBe(0);
});

it('lists the branches in range by distance once the user agrees', async () => {
  const { user } = await renderBranches();

  await user.press(await findButton('Usar minha localização'));

  expect(await findBranchNames()).toEqual([
    'Agência Centro',
    'Agência Floresta',
    'Agência Contagem',
  ]);
});

it('measures from the chosen town after a denial', async () => {
  await renderBranches({ permission: 'denied' });

  await chooseCity('MG', 'sabara');

  expect((await findBranchNames())[0]).toBe('Agência Floresta');
});

it('says so when no branch is within 100 km', async () => {
  await renderBranches({ permission: 'denied' });

  await chooseCity('MG', 'januaria');

  expect(await screen.findByText('Nenhuma agência em até 100 km')).toBeOnTheScreen();
});

it('offers the settings when the permission is denied for good', async () => {
  const { user } = await renderBranches({ permission: 'blocked' });

  await user.press(await findButton('Abrir as configurações'));

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('locates the phone on return from the settings', async () => {
  const { adapters } = await renderBranches({ permission: 'blocked' });
  await findButton('Abrir as configurações');
  adapters.location.permission = 'granted';

  await act(async () => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active'));

  expect(await screen.findByText('Perto de você')).toBeOnTheScreen();
});

it('offers the picker when location services are off', async () => {
  await renderBranches({ permission: 'granted', areServicesEnabled: false });

  expect(await screen.findByText(/^A localização do celular está desligada/)).toBeOnTheScreen();
  expect(screen.getByText('Estado')).toBeOnTheScreen();
});

it('offers the picker after 10 seconds without a fix', async () => {
  await renderWithLateFix();

  expect(screen.getByText(/^Não conseguimos obter sua localização/)).toBeOnTheScreen();
});

it('uses a late fix when the user has chosen nothing', async () => {
  const { deliverFix } = await renderWithLateFix();

  await deliverFix(MANAUS);

  expect(await findBranchNames()).toEqual(['Agência Manaus']);
});

it('keeps a manual choice when a late fix arrives', async () => {
  const { deliverFix } = await renderWithLateFix();
  await chooseCity('MG', 'contagem');

  await deliverFix(MANAUS);

  expect((await findBranchNames())[0]).toBe('Agência Contagem');
});

it("lists the branches' own cities offline", async () => {
  const { api } = await renderBranches({ permission: 'denied' });
  await screen.findByText('Estado');
  api.setFault({ status: 0 });
  await setIsOnline(false);

  await chooseCity('AM', 'manaus');

  expect(await findBranchNames()).toEqual(['Agência Manaus']);
});

it("opens the platform's maps app for directions", async () => {
  const { user } = await renderBranches({ permission: 'granted' });

  await user.press(await findButton('Como chegar: Agência Centro'));

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=-19.91,-43.9378',
      android: 'geo:-19.91,-43.9378?q=-19.91,-43.9378(Ag%C3%AAncia%20Centro)',
    }),
  );
});

it('shows a map in the branch view where the phone can draw one', async () => {
  const { user } = await renderScreen('Branches', {
    arrange: ({ adapters }) => {
      adapters.location.permission = 'granted';
      adapters.maps.BranchMap = jest.fn(() => null);
    },
  });

  await user.press(await findButton('Ver no mapa: Agência Centro'));

  expect(await screen.findByLabelText(/^Mapa com a localização/)).toBeOnTheScreen();
});

it('renders only the first rows of 1,600 branches in range', async () => {
  await renderScreen('Branches', {
    arrange: ({ api, adapters }) => {
      adapters.location.permission = 'granted';
      api.state.branches = Array.from({ length: 1600 }, () => buildBranch());
    },
  });

  expect((await findBranchNames()).length).toBeLessThan(30);
});
