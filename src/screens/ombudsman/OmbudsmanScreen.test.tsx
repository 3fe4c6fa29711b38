import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildOmbudsmanMessage } from '../../../dev/memoryApi/ombudsman';
import { buildRequest } from '../../../dev/memoryApi/requestData';
import { renderScreen, setIsOnline } from '../../test/renderScreen';

const MESSAGE_TEXT = 'Meu pedido está parado desde dezembro.';

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

async function renderFilledForm(text = MESSAGE_TEXT) {
  const rendered = await renderScreen('Ombudsman');
  await rendered.user.press(getButton('Escrever mensagem'));
  await rendered.user.press(await screen.findByRole('radio', { name: 'Reclamação' }));
  fireEvent.changeText(screen.getByLabelText('Assunto'), 'Pedido parado');
  fireEvent.changeText(screen.getByLabelText('Mensagem'), text);
  return rendered;
}

function renderDetail(message: ReturnType<typeof buildOmbudsmanMessage>) {
  return renderScreen('OmbudsmanDetail', {
    params: { messageId: message.id },
    arrange: ({ api }) => api.state.ombudsmanMessages.push(message),
  });
}

describe('form', () => {
  it('counts an emoji once and ignores surrounding spaces', async () => {
    await renderFilledForm('  Obrigada 😀\n');

    expect(await screen.findByText('10 de 2.000')).toBeOnTheScreen();
  });

  it('refuses 19 characters padded with spaces', async () => {
    const { user } = await renderFilledForm(`  ${'a'.repeat(19)}  `);

    await user.press(getButton('Enviar mensagem'));

    expect(await screen.findByText('Escreva pelo menos 20 caracteres.')).toBeOnTheScreen();
  });

  it('sends 2,000 emoji and shows the protocol', async () => {
    const { user } = await renderFilledForm('😀'.repeat(2000));

    await user.press(getButton('Enviar mensagem'));

    expect(await screen.findByText('2027 0001 6003')).toBeOnTheScreen();
  });

  it('leads to a list that has the sent message', async () => {
    const { user } = await renderFilledForm();
    await user.press(getButton('Enviar mensagem'));

    await user.press(await screen.findByRole('button', { name: 'Ver minhas mensagens' }));

    expect(
      await screen.findByRole('button', { name: /Pedido parado\. Recebida/ }),
    ).toBeOnTheScreen();
  });

  it('deletes its draft once sent', async () => {
    const { store, user } = await renderFilledForm();

    await user.press(getButton('Enviar mensagem'));

    await screen.findByText('Mensagem enviada');
    expect(store.getState().drafts).toEqual({});
  });

  it('restores a kept draft', async () => {
    const { user } = await renderFilledForm();
    await user.press(getButton('Voltar'));
    await user.press(await screen.findByRole('button', { name: 'Guardar e sair' }));
    await user.press(await screen.findByRole('button', { name: 'Escrever mensagem' }));

    await user.press(await screen.findByRole('button', { name: 'Continuar de onde parei' }));

    expect(screen.getByLabelText('Mensagem')).toHaveDisplayValue(MESSAGE_TEXT);
  });

  it('offers older requests until the last page has loaded', async () => {
    const { user } = await renderScreen('OmbudsmanForm', {
      arrange: ({ api }) => {
        api.state.requests = Array.from({ length: 21 }, () => buildRequest());
      },
    });

    await user.press(await screen.findByRole('button', { name: 'Incluir pedidos mais antigos' }));

    await waitFor(() => expect(screen.queryByText('Incluir pedidos mais antigos')).toBeNull());
  });

  it('cannot be sent offline', async () => {
    await renderFilledForm();

    await setIsOnline(false);

    expect(getButton('Enviar mensagem')).toBeDisabled();
  });
});

describe('detail', () => {
  it('shows the answer', async () => {
    await renderDetail(buildOmbudsmanMessage(5, { status: 'answered', answer: 'Já resolvemos.' }));

    expect(await screen.findByText('Já resolvemos.')).toBeOnTheScreen();
  });

  it('shows the due date', async () => {
    await renderDetail(buildOmbudsmanMessage(0, { dueDate: '2099-02-05' }));

    expect(await screen.findByLabelText('Prazo de resposta: 05/02/2099')).toBeOnTheScreen();
  });

  it.each([
    [30, /^Vamos responder até/],
    [31, /^O prazo de resposta terminou/],
  ])('tells whether the answer is late on day %i', async (daysAgo, expected) => {
    await renderDetail(buildOmbudsmanMessage(daysAgo));

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});
