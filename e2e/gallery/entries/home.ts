import { buildQueryEntries, type GalleryEntry, LONG_NAME } from '../entry';

export const homeEntries: GalleryEntry[] = [
  ...buildQueryEntries({ name: 'home', path: '/', expectedText: 'Pedidos abertos' }, '/requests'),
  {
    name: 'home-drawer',
    path: '/',
    arrange: ({ state }) => {
      state.profile.displayName = LONG_NAME;
    },
    act: (page) => page.getByRole('button', { name: 'Abrir o menu' }).click(),
    expectedText: 'Segurança',
  },
];
