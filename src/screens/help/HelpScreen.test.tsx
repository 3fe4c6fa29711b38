import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { renderScreen, setIsOnline } from '../../test/renderScreen';

it('shows an answer with the configured help line, signed out and offline', async () => {
  const { user } = await renderScreen('Help', { isSignedIn: false });
  await setIsOnline(false);

  await user.press(screen.getByRole('button', { name: 'Como reconhecer um golpe?' }));

  expect(screen.getByText(/ligue você mesmo para o 135\.$/)).toBeOnTheScreen();
});

it('searches without regard to accents or case', async () => {
  const { user } = await renderScreen('Help', { isSignedIn: false });

  await user.paste(screen.getByLabelText('Buscar na ajuda'), 'PERICIA');

  expect(screen.getByText('Como marco, remarco ou cancelo uma perícia?')).toBeOnTheScreen();
  expect(screen.queryByText('Como reconhecer um golpe?')).not.toBeOnTheScreen();
});

it('says when nothing matches', async () => {
  const { user } = await renderScreen('Help', { isSignedIn: false });

  await user.paste(screen.getByLabelText('Buscar na ajuda'), 'passaporte');

  expect(screen.getByText('Nenhuma resposta encontrada')).toBeOnTheScreen();
});

it('dials the help line', async () => {
  const { user } = await renderScreen('Help', { isSignedIn: false });

  await user.press(screen.getByRole('button', { name: 'Dúvidas? Ligue 135' }));

  expect(Linking.openURL).toHaveBeenCalledWith('tel:135');
});

it('opens the privacy notice', async () => {
  const { user } = await renderScreen('Help', { isSignedIn: false });

  await user.press(screen.getByText('Aviso de privacidade'));

  expect(await screen.findByText('O que guardamos')).toBeOnTheScreen();
});
