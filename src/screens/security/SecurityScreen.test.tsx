import { screen, waitFor } from '@testing-library/react-native';

import { renderScreen, setIsOnline } from '../../test/renderScreen';

type Context = Awaited<ReturnType<typeof renderScreen>>;
type Arrange = NonNullable<NonNullable<Parameters<typeof renderScreen>[1]>['arrange']>;

const enableBiometrics: Arrange = ({ api, adapters }) => {
  api.state.deviceSecret = 'device-secret';
  adapters.secureStore.items.set('deviceSecret', 'device-secret');
};

async function pressButton({ user }: Context, name: string) {
  await user.press(await screen.findByRole('button', { name }));
}

async function submitPassword(context: Context, buttonName: string, password = 'girassol42') {
  await context.user.paste(screen.getByLabelText('Sua senha'), password);
  await pressButton(context, buttonName);
}

async function changePassword(context: Context, newPassword: string) {
  await context.user.paste(screen.getByLabelText('Senha atual'), 'girassol42');
  await context.user.paste(screen.getByLabelText('Nova senha'), newPassword);
  await pressButton(context, 'Salvar a nova senha');
}

it('sends a pasted password of 100 characters whole', async () => {
  const context = await renderScreen('ChangePassword');

  await changePassword(context, 'a1'.repeat(50));

  await screen.findByText('Senha trocada');
  expect(context.api.state.accountPassword).toBe('a1'.repeat(50));
});

it('refuses the current password as the new one', async () => {
  const context = await renderScreen('ChangePassword');

  await changePassword(context, 'girassol42');

  expect(await screen.findByText(/diferente da atual/)).toBeOnTheScreen();
});

it('switches biometrics off after a password change', async () => {
  const context = await renderScreen('ChangePassword', { arrange: enableBiometrics });

  await changePassword(context, 'jabuticaba7');

  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
});

it('stores the device secret and not the password when biometrics are enabled', async () => {
  const context = await renderScreen('EnableBiometrics');

  await submitPassword(context, 'Ativar a biometria');

  await screen.findByRole('switch', { checked: true });
  const { items } = context.adapters.secureStore;
  expect(items.get('deviceSecret')).toBe(context.api.state.deviceSecret);
  expect([...items.values()].join()).not.toContain('girassol42');
});

it('asks for no credential when the biometric check fails', async () => {
  const context = await renderScreen('EnableBiometrics');
  context.adapters.biometrics.sensor.result = 'failed';

  await submitPassword(context, 'Ativar a biometria');

  await screen.findByText('O celular não confirmou sua biometria');
  expect(context.api.state.deviceSecret).toBeNull();
});

it('revokes the credential when biometrics are switched off', async () => {
  const { api, adapters, user } = await renderScreen('Security', { arrange: enableBiometrics });

  await user.press(screen.getByRole('switch', { checked: true }));

  await waitFor(() => expect(api.state.deviceSecret).toBeNull());
  expect(adapters.secureStore.items.has('deviceSecret')).toBe(false);
});

it('explains what to do when no fingerprint is enrolled', async () => {
  await renderScreen('Security', {
    arrange: ({ adapters }) => (adapters.biometrics.sensor.availability = 'notEnrolled'),
  });

  expect(await screen.findByText(/^Primeiro, cadastre sua digital/)).toBeOnTheScreen();
});

it('removes a device from the list once it is signed out', async () => {
  const context = await renderScreen('Security');
  await pressButton(context, 'Desconectar Samsung Galaxy A14');

  await context.user.press(screen.getByLabelText('Desconectar'));

  expect(await screen.findByText('Nenhum outro aparelho está na sua conta.')).toBeOnTheScreen();
});

it('loads the devices again after a failure', async () => {
  const { api, user } = await renderScreen('Security', {
    arrange: ({ api }) => api.setFault({ path: '/devices', status: 500 }),
  });
  const retryButton = await screen.findByRole('button', { name: /Toque para tentar de novo/ });
  api.setFault(undefined);

  await user.press(retryButton);

  expect(await screen.findByText('Samsung Galaxy A14')).toBeOnTheScreen();
});

it('shares the export as a JSON file', async () => {
  const context = await renderScreen('ExportData');
  const { sharedTextFiles } = context.adapters.documents;

  await submitPassword(context, 'Gerar o arquivo');

  await waitFor(() => expect(sharedTextFiles).toHaveLength(1));
  expect(JSON.parse(sharedTextFiles[0]?.text ?? '').tables).toEqual({
    insured_persons: [{ cpf: '11144477735' }],
  });
});

it('shares nothing after a wrong password', async () => {
  const context = await renderScreen('ExportData');

  await submitPassword(context, 'Gerar o arquivo', 'errada123');

  await screen.findByText('A senha não confere. Digite de novo.');
  expect(context.adapters.documents.sharedTextFiles).toEqual([]);
});

it('disables the export offline', async () => {
  await renderScreen('ExportData');

  await setIsOnline(false);

  expect(screen.getByRole('button', { name: 'Gerar o arquivo' })).toBeDisabled();
});

it('leaves nothing on the phone after the account is closed', async () => {
  const context = await renderScreen('CloseAccount');
  await submitPassword(context, 'Encerrar minha conta');

  await pressButton(context, 'Sim, encerrar');

  await screen.findByText('Sua conta foi encerrada');
  expect(context.adapters.secureStore.items.size).toBe(0);
});
