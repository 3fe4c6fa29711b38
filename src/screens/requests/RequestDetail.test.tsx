import { screen } from '@testing-library/react-native';

import {
  addEvent,
  buildDeniedRequest,
  buildPendingRequest,
  buildPhoto,
  buildRequest,
  moveRequest,
} from '../../../dev/memoryApi/requestData';
import type { RequestDetail } from '../../services/api/generated';
import { renderScreen } from '../../test/renderScreen';

function renderRequest(
  request: RequestDetail,
  name: 'RequestDetail' | 'RequestAnswers' | 'SendDocuments' = 'RequestDetail',
) {
  return renderScreen(name, {
    params: { requestId: request.id },
    arrange: ({ api }) => api.state.requests.unshift(request),
  });
}

function buildFullRequest(): RequestDetail {
  return {
    ...buildPendingRequest(),
    attachments: Array.from({ length: 5 }, () => buildPhoto('Laudo')),
  };
}

describe('detail', () => {
  it('counts the days to the deadline of a requirement', async () => {
    await renderRequest(buildPendingRequest());

    expect(await screen.findByText(/^Prazo: .* \(26 dias\)$/)).toBeOnTheScreen();
  });

  it('still takes documents after the deadline', async () => {
    await renderRequest(moveRequest(buildRequest(), 'pending_requirement', { dayOffset: -31 }));

    expect(await screen.findByText(/^O prazo terminou em/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Enviar documento')).toBeEnabled();
  });

  it("shows an operator's message", async () => {
    const request = buildRequest();
    addEvent(request, { kind: 'message_added', message: 'Falta só a assinatura.' });

    await renderRequest(request);

    expect(await screen.findByText('Falta só a assinatura.')).toBeOnTheScreen();
  });

  it("shows an approval's message once, above the timeline", async () => {
    await renderRequest(moveRequest(buildRequest(), 'approved', { message: 'Pagamos no dia 5.' }));

    const texts = await screen.findAllByText(/^(Pagamos no dia 5.|Andamento)$/);

    expect(texts.map(({ props }) => props.children)).toEqual(['Pagamos no dia 5.', 'Andamento']);
  });

  it('explains a cancellation that came too late', async () => {
    const request = buildRequest();
    const { user } = await renderRequest(request);
    await user.press(await screen.findByText('Cancelar pedido'));
    moveRequest(request, 'in_analysis');

    await user.press(screen.getByText('Sim, cancelar'));

    expect(await screen.findByText(/^O pedido já avançou/)).toBeOnTheScreen();
    expect(await screen.findByText('Estamos analisando seu pedido')).toBeOnTheScreen();
  });

  it('opens an appeal that names the denied request', async () => {
    const { user } = await renderRequest(buildDeniedRequest());

    await user.press(await screen.findByText('Entrar com recurso'));

    expect(await screen.findByText('Pedido negado')).toBeOnTheScreen();
    expect(screen.getByText(/^O laudo não mostra/)).toBeOnTheScreen();
  });

  it('loads a sent photo with the token, past the disk cache', async () => {
    await renderRequest(buildRequest({ attachments: [buildPhoto('Laudo')] }), 'RequestAnswers');

    const photo = await screen.findByLabelText('Ampliar Laudo, foto 1');

    const [image] = photo.findAllByProps({ cachePolicy: 'memory' });
    expect(image?.props.source.headers).toEqual({ Authorization: 'Bearer seeded-token' });
  });
});

describe('documents', () => {
  async function renderWithNewPhoto(request: RequestDetail) {
    const { api, user } = await renderRequest(request, 'SendDocuments');
    await user.press(await screen.findByText('Adicionar'));
    await user.press(screen.getByText('Tirar foto'));
    await screen.findByLabelText(/^Remover/);
    return { api, user };
  }

  it('asks which photo a sixth one replaces', async () => {
    const { user } = await renderWithNewPhoto(buildFullRequest());

    await user.press(screen.getByText('Confirmar envio'));

    expect(await screen.findByText('Marque 1 foto para substituir.')).toBeOnTheScreen();
  });

  it('replaces the chosen photo', async () => {
    const request = buildFullRequest();
    const replacedPhoto = request.attachments[1];
    const { user } = await renderWithNewPhoto(request);
    await user.press(screen.getByLabelText('Substituir Laudo, foto 2'));

    await user.press(screen.getByText('Confirmar envio'));

    await screen.findByText('Estamos analisando seu pedido');
    expect(request.attachments).toHaveLength(5);
    expect(request.attachments).not.toContain(replacedPhoto);
  });

  it('sends again after a refusal that names no field of the form', async () => {
    const { api, user } = await renderWithNewPhoto(buildPendingRequest());
    const fieldErrors = [{ field: 'uploadIds.0', code: 'invalid' as const, message: '' }];
    const problem = { code: 'upload_unavailable' as const, fieldErrors };
    api.setFault({ method: 'POST', path: '/requests', status: 409, problem });
    await user.press(screen.getByText('Confirmar envio'));
    await screen.findByText(/^Uma das fotos não chegou/);
    api.setFault(undefined);

    await user.press(screen.getByText('Confirmar envio'));

    expect(await screen.findByText('Estamos analisando seu pedido')).toBeOnTheScreen();
  });

  it('says that a note edited after a lost response was left out', async () => {
    const { api, user } = await renderWithNewPhoto(buildPendingRequest());
    api.setFault({ method: 'POST', path: '/requests', status: 0, isAfterRoute: true });
    await user.press(screen.getByText('Confirmar envio'));
    await screen.findByText('Não foi possível enviar');
    api.setFault(undefined);
    await user.paste(screen.getByLabelText('Recado para a agência'), 'Segue o verso.');

    await user.press(screen.getByText('Tentar de novo'));

    expect(await screen.findByText('Recebemos sem as suas últimas mudanças')).toBeOnTheScreen();
  });

  it('takes no more than five photos without a requirement', async () => {
    await renderRequest(moveRequest(buildFullRequest(), 'in_analysis'), 'SendDocuments');

    expect(await screen.findByText(/^Este pedido já tem 5 fotos/)).toBeOnTheScreen();
  });
});
