import type { GalleryEntry } from '../entry';

export const helpEntries: GalleryEntry[] = [
  {
    name: 'help-answer',
    path: '/help',
    isSignedOut: true,
    act: (page) => page.getByRole('button', { name: 'Como reconhecer um golpe?' }).click(),
    expectedText: 'Nossos serviços são gratuitos',
  },
  {
    name: 'help-no-results',
    path: '/help',
    act: (page) => page.getByRole('searchbox').fill('passaporte'),
    expectedText: 'Nenhuma resposta encontrada',
  },
  { name: 'help-terms', path: '/legal/terms', isSignedOut: true, expectedText: 'O que é o Amparo' },
  { name: 'help-privacy', path: '/legal/privacy', expectedText: 'O que guardamos' },
];
