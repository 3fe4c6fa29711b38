import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { UNREADABLE_URI } from '../../../dev/fakes/photos';
import { buildDeniedRequest, buildRequest } from '../../../dev/memoryApi/requestData';
import { SEEDED_USER } from '../../../dev/memoryApi/seededUser';
import { renderScreen, setIsOnline } from '../../test/renderScreen';
import type { RequestFormParams } from './form/formValues';

type Arrange = NonNullable<Parameters<typeof renderScreen>[1]>['arrange'];

const CERTIFICATE = {
  serviceCode: 'contribution_certificate',
  answers: { receivingBody: 'Prefeitura' },
};
const LOAN_BLOCK = {
  serviceCode: 'loan_block',
  answers: { benefitNumber: '012.345.678-9', action: 'block' },
};
const BANK_CHANGE = {
  serviceCode: 'change_bank_account',
  answers: { bankCode: '1', branch: '123', account: '12.345 x', accountKind: 'savings' },
};
const BODY_LABEL = 'Órgão que vai receber a certidão';

async function renderForm(params: RequestFormParams, arrange?: Arrange) {
  const context = await renderScreen('RequestForm', { params, arrange });
  await screen.findByText('Revisar e enviar');
  return context;
}

async function pressText(text: string | RegExp): Promise<void> {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

async function pressLabel(label: string | RegExp): Promise<void> {
  const element = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(element));
}

async function typeText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

async function takePhoto(): Promise<void> {
  await pressText('Adicionar');
  await pressText('Tirar foto');
}

async function submitForm(): Promise<void> {
  await pressText('Revisar e enviar');
  await pressText('Enviar pedido');
}

function waitForResult() {
  return screen.findByText(/^Guarde este número/);
}

describe('answers', () => {
  it('names each field that is missing', async () => {
    await renderForm({ serviceCode: 'temporary_disability' });

    await pressText('Revisar e enviar');

    expect(await screen.findByText('Preencha este campo.')).toBeOnTheScreen();
    expect(screen.getByText('Escolha uma opção.')).toBeOnTheScreen();
    expect(screen.getByText('Adicione pelo menos uma foto.')).toBeOnTheScreen();
  });

  it('renders only the field that is typed in', async () => {
    await renderForm({ serviceCode: 'death_pension' });
    await screen.findByText('Você já tem um pedido como este');
    const getOtherProps = () => screen.getByLabelText('CPF de quem faleceu').props;
    const propsBeforeTyping = getOtherProps();

    await typeText('Nome completo de quem faleceu', 'O');
    await typeText('Nome completo de quem faleceu', 'Ot');

    expect(getOtherProps()).toBe(propsBeforeTyping);
  });

  it('shows a pre-filled ISO date as people type it', async () => {
    await renderForm({
      serviceCode: 'correct_employment_record',
      answers: { startDate: '2001-03-01' },
    });

    expect(screen.getByLabelText('Data de entrada')).toHaveDisplayValue('01/03/2001');
  });

  it('links to an open request of the same type', async () => {
    await renderForm({ serviceCode: 'death_pension' });

    await pressText('Você já tem um pedido como este');

    expect(await screen.findByText('Andamento')).toBeOnTheScreen();
  });

  it('appeals the denied request that the user chose', async () => {
    const { api } = await renderForm(
      { serviceCode: 'appeal', answers: { reasons: 'O laudo novo comprova.' } },
      ({ api }) => api.state.requests.push(buildDeniedRequest()),
    );
    await pressText(/^Auxílio-acidente/);

    await submitForm();

    await waitForResult();
    expect(api.state.requests[0]?.appealedRequest?.protocol).toBe('202602331908');
  });
});

describe('review', () => {
  it('goes back to the form with its answers', async () => {
    await renderForm(LOAN_BLOCK);
    await pressText('Revisar e enviar');
    await screen.findByText('Confira antes de enviar');

    await pressLabel('Voltar');

    expect(screen.getByLabelText('Número do benefício')).toHaveDisplayValue('012.345.678-9');
  });

  it('creates one request for a double tap', async () => {
    const { api } = await renderForm(LOAN_BLOCK, ({ api }) => api.state.requests.splice(0));
    await pressText('Revisar e enviar');
    const button = await screen.findByText('Enviar pedido');

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await waitForResult();
    expect(api.state.requests).toHaveLength(1);
  });

  it('cannot be sent offline', async () => {
    await renderForm(LOAN_BLOCK);
    await pressText('Revisar e enviar');

    await setIsOnline(false);

    expect(screen.getByLabelText('Enviar pedido')).toBeDisabled();
  });

  it('returns to a field that the server refuses', async () => {
    const field = 'answers.benefitNumber';
    const { api } = await renderForm(LOAN_BLOCK);
    api.setFault({
      method: 'POST',
      status: 422,
      problem: { code: 'invalid_fields', fieldErrors: [{ field, code: 'invalid', message: '' }] },
    });

    await submitForm();

    expect(await screen.findByText('Confira o que foi digitado.')).toBeOnTheScreen();
  });

  it('offers to add a phone when the server has none to call', async () => {
    await renderForm(LOAN_BLOCK, ({ api }) => (api.state.profile.phone = null));
    await pressText('Telefone');

    await submitForm();

    await screen.findByText(/^Para receber avisos por telefone/);
    expect(screen.getByText('Cadastrar telefone')).toBeOnTheScreen();
  });

  it('sends canonical answers with the password', async () => {
    const { api } = await renderForm(BANK_CHANGE);
    await takePhoto();
    await pressText('Revisar e enviar');
    await typeText('Sua senha do Amparo', SEEDED_USER.password);

    await pressText('Enviar pedido');

    await waitForResult();
    const values = api.state.requests[0]?.answers.map(({ value }) => value);
    expect(values).toEqual(['001', '0123', '12345-X', 'savings']);
  });

  it('keeps the password out of the store', async () => {
    const { store } = await renderForm(BANK_CHANGE);
    await takePhoto();
    await pressText('Revisar e enviar');
    await typeText('Sua senha do Amparo', 'senha-errada1');

    await pressText('Enviar pedido');

    await screen.findByText('A senha não confere. Digite de novo.');
    expect(JSON.stringify(store.getState())).not.toContain('senha-errada1');
  });

  it('links to the first retirement request when a second is refused', async () => {
    const answers = { ruralTime: 'no', militaryTime: 'no', publicServiceTime: 'no' };
    const first = buildRequest({ serviceCategory: 'retirement', protocol: '202600000001' });
    await renderForm(
      { serviceCode: 'retirement_age', answers, periodReview: { periods: [] } },
      ({ api }) => api.state.requests.push(first),
    );
    await takePhoto();
    await submitForm();

    await pressText('Ver o pedido aberto');

    expect(await screen.findByText('Protocolo 2026 0000 0001')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  it('keeps five of six', async () => {
    const uris = Array.from({ length: 6 }, (_, index) => `file:///picker/${index}.jpg`);
    await renderForm(CERTIFICATE, ({ adapters }) => (adapters.photos.pickResult = { uris }));

    await takePhoto();

    expect(await screen.findByText(/^Cada pedido aceita até 5 fotos/)).toBeOnTheScreen();
    expect(screen.getByText('5 de 5 fotos')).toBeOnTheScreen();
  });

  it('keeps the good file beside an unreadable one', async () => {
    const uris = [UNREADABLE_URI, 'file:///picker/good.jpg'];
    await renderForm(CERTIFICATE, ({ adapters }) => (adapters.photos.pickResult = { uris }));

    await takePhoto();

    expect(await screen.findByText(/^Não conseguimos abrir um dos arquivos/)).toBeOnTheScreen();
    expect(screen.getByText('1 de 5 fotos')).toBeOnTheScreen();
  });

  it('opens the settings when the camera is blocked', async () => {
    const { adapters } = await renderForm(CERTIFICATE);
    adapters.photos.pickResult = { failure: 'blocked' };
    await takePhoto();

    await pressText('Abrir os ajustes');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('uploads on a retry after a failure', async () => {
    const { api } = await renderForm(CERTIFICATE);
    api.setFault({ path: '/uploads', status: 500 });
    await takePhoto();
    await screen.findByText('Reenviar');
    api.setFault(undefined);

    await pressText('Reenviar');

    await waitFor(() => expect(api.state.unusedUploadIds.size).toBe(1));
  });

  it('gives up an upload after 30 seconds without progress', async () => {
    const { api } = await renderForm(CERTIFICATE);
    api.setFault({ path: '/uploads', delayMs: Infinity });
    await takePhoto();
    await screen.findByLabelText(/^Enviando/);

    await act(() => jest.advanceTimersByTimeAsync(31_000));

    expect(await screen.findByText(/^A foto não foi enviada/)).toBeOnTheScreen();
  });

  it('uploads again a photo that expired', async () => {
    const { api } = await renderForm(CERTIFICATE);
    await takePhoto();
    await waitFor(() => expect(api.state.unusedUploadIds.size).toBe(1));
    api.state.unusedUploadIds.clear();

    await submitForm();

    await waitForResult();
    expect(api.state.requests[0]?.photos).toHaveLength(1);
  });

  it('deletes the file of a removed photo', async () => {
    const { adapters } = await renderForm(CERTIFICATE);
    await takePhoto();

    await pressLabel(/^Remover/);

    expect(adapters.photos.storedPhotos.size).toBe(0);
  });
});

describe('draft', () => {
  it('is deleted with its files once the request is sent', async () => {
    const { adapters, store } = await renderForm(CERTIFICATE);
    await takePhoto();

    await submitForm();

    await waitForResult();
    expect(store.getState().drafts).toEqual({});
    expect(adapters.photos.storedPhotos.size).toBe(0);
  });

  it('has its files deleted when the user discards it', async () => {
    const { adapters } = await renderForm(CERTIFICATE);
    await takePhoto();
    await pressLabel('Voltar');

    await pressText('Apagar e sair');

    expect(adapters.photos.storedPhotos.size).toBe(0);
  });

  it('gets the photo that was taken while Android killed the app', async () => {
    const { adapters, restartApp } = await renderForm(CERTIFICATE);
    await typeText(BODY_LABEL, 'Prefeitura de Ouro Preto');
    adapters.photos.pickPhotos = () => new Promise(() => {});
    await takePhoto();
    await restartApp(() => adapters.photos.pendingUris.push('file:///picker/pending.jpg'));

    await pressText('Novo pedido');
    await pressText('Você não terminou um pedido');
    await pressText('Continuar de onde parei');

    expect(await screen.findByText('1 de 5 fotos')).toBeOnTheScreen();
    expect(screen.getByLabelText(BODY_LABEL)).toHaveDisplayValue('Prefeitura de Ouro Preto');
  });

  it('is not offered for a different pre-fill', async () => {
    await renderForm(CERTIFICATE);
    await typeText(BODY_LABEL, 'Prefeitura de Ouro Preto');
    await pressLabel('Voltar');
    await pressText('Guardar e sair');

    await pressText('Novo pedido');
    await pressText('Certidão de tempo de contribuição');

    expect(await screen.findByLabelText(BODY_LABEL)).toHaveDisplayValue('');
    expect(screen.queryByText('Continuar de onde parou?')).toBeNull();
  });
});
