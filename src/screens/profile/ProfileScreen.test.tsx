import { screen } from '@testing-library/react-native';

import { EMAIL_CHANGE_CODE } from '../../../dev/memoryApi/profile';
import { buildRequest } from '../../../dev/memoryApi/requestData';
import { SEEDED_USER } from '../../../dev/memoryApi/seededUser';
import { fillField } from '../../test/formActions';
import { renderScreen } from '../../test/renderScreen';

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

async function requestEmailChange(email: string, password = SEEDED_USER.password) {
  const rendered = await renderScreen('ProfileEmail');
  await fillField('Novo e-mail', email);
  await fillField('Sua senha do Amparo', password);
  await rendered.user.press(getButton('Enviar código'));
  return rendered;
}

describe('profile', () => {
  it('uses the social name as its heading', async () => {
    await renderScreen('Profile', {
      arrange: ({ api }) =>
        Object.assign(api.state.profile, { socialName: 'Lena Duarte', displayName: 'Lena Duarte' }),
    });

    expect(await screen.findByRole('heading', { name: 'Lena Duarte' })).toBeOnTheScreen();
  });

  it('shows the bank account masked', async () => {
    await renderScreen('Profile');

    expect(await screen.findByText('Conta corrente ••• 21-4')).toBeOnTheScreen();
  });

  it('links a pending bank change to its request', async () => {
    const request = buildRequest({ serviceCode: 'change_bank_account', protocol: '202700000042' });
    const { user } = await renderScreen('Profile', {
      arrange: ({ api }) => api.state.requests.push(request),
    });

    await user.press(await screen.findByText('Mudança de conta em andamento'));

    expect(await screen.findByText('Protocolo 2027 0000 0042')).toBeOnTheScreen();
  });
});

describe('phone', () => {
  it('shows a pasted international number on the profile after saving', async () => {
    const { user } = await renderScreen('ProfilePhone');
    await fillField('Telefone com DDD', '+55 (55) 99123-4567');

    await user.press(getButton('Salvar telefone'));

    expect(await screen.findByText('(55) 99123-4567')).toBeOnTheScreen();
  });

  it('refuses a number without an area code', async () => {
    const { user } = await renderScreen('ProfilePhone');
    await fillField('Telefone com DDD', '99123-4567');

    await user.press(getButton('Salvar telefone'));

    expect(await screen.findByText(/^Telefone inválido/)).toBeOnTheScreen();
  });

  it('is removed by saving a blank field', async () => {
    const { api, user } = await renderScreen('ProfilePhone');
    await fillField('Telefone com DDD', '');

    await user.press(getButton('Salvar telefone'));

    await screen.findByText('Toque para informar');
    expect(api.state.profile.phone).toBeNull();
  });
});

describe('address', () => {
  it('is saved without a number', async () => {
    const { user } = await renderScreen('ProfileAddress');
    await fillField('Rua ou avenida', 'Estrada do Sítio');
    await fillField('Número', ' ');

    await user.press(getButton('Salvar endereço'));

    expect(await screen.findByText('Estrada do Sítio, s/n')).toBeOnTheScreen();
  });

  it('refuses an incomplete CEP', async () => {
    const { user } = await renderScreen('ProfileAddress');
    await fillField('CEP', '3013001');

    await user.press(getButton('Salvar endereço'));

    expect(await screen.findByText(/^O CEP tem 8 números/)).toBeOnTheScreen();
  });
});

describe('e-mail', () => {
  it('changes after the password and the code', async () => {
    const { api, user } = await requestEmailChange('\u202a Nova@Example.com ');
    await fillField('Código', EMAIL_CHANGE_CODE);

    await user.press(getButton('Confirmar novo e-mail'));

    await screen.findByText('Contato e pagamento');
    expect(api.state.profile.email).toBe('nova@example.com');
  });

  it('refuses the current address', async () => {
    await requestEmailChange('Helena@example.com');

    expect(await screen.findByText(/^Este já é o seu e-mail/)).toBeOnTheScreen();
  });

  it('reports a wrong password', async () => {
    await requestEmailChange('nova@example.com', 'margarida7');

    expect(await screen.findByText(/^A senha não confere/)).toBeOnTheScreen();
  });

  it('reports a wrong code', async () => {
    const { user } = await requestEmailChange('nova@example.com');
    await fillField('Código', '999999');

    await user.press(getButton('Confirmar novo e-mail'));

    expect(await screen.findByText(/^O código está errado ou venceu/)).toBeOnTheScreen();
  });

  it.each(['Corrigir o e-mail', 'Voltar'])('keeps the typed address after "%s"', async (name) => {
    const { user } = await requestEmailChange('nova@example.con');
    await screen.findByText('Confira seu e-mail');

    await user.press(getButton(name));

    expect(screen.getByLabelText('Novo e-mail')).toHaveDisplayValue('nova@example.con');
  });
});
