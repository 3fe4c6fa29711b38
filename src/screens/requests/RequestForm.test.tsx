import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildDeniedRequest, buildRequest } from '../../../dev/memoryApi/requestData';
import { SEEDED_USER } from '../../../dev/memoryApi/seededUser';
import { fillField } from '../../test/formActions';
import { renderScreen, setIsOnline } from '../../test/renderScreen';
import {
  openReview,
  pressLabel,
  pressText,
  renderForm,
  submitForm,
  takePhoto,
  waitForResult,
} from '../../test/requestForm';

const LOAN_BLOCK = {
  serviceCode: 'loan_block',
  answers: { benefitNumber: '012.345.678-9', action: 'block' },
};
const BANK_CHANGE = {
  serviceCode: 'change_bank_account',
  answers: { bankCode: '1', branch: '123', account: '12.345 x', accountKind: 'savings' },
};
const RETIREMENT = {
  serviceCode: 'retirement_age',
  answers: { ruralTime: 'no', militaryTime: 'no', publicServiceTime: 'no' },
  periodReview: { periods: [] },
};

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

    await fillField('Nome completo de quem faleceu', 'O');
    await fillField('Nome completo de quem faleceu', 'Ot');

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

  it('offers no appeal form to a user without a denied request', async () => {
    await renderScreen('RequestForm', { params: { serviceCode: 'appeal' } });

    await screen.findByText('Você não tem pedido negado');

    expect(screen.queryByText('Revisar e enviar')).toBeNull();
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
    await openReview();

    await pressLabel('Voltar');

    expect(screen.getByLabelText('Número do benefício')).toHaveDisplayValue('012.345.678-9');
  });

  it('creates one request for a double tap', async () => {
    const { api } = await renderForm(LOAN_BLOCK, ({ api }) => api.state.requests.splice(0));
    await openReview();
    const button = await screen.findByText('Enviar pedido');

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await waitForResult();
    expect(api.state.requests).toHaveLength(1);
  });

  it('is not skipped by a double tap on the button that opens it', async () => {
    await renderForm(LOAN_BLOCK);

    await pressText('Revisar e enviar');

    expect(screen.getByLabelText('Enviar pedido')).toBeDisabled();
  });

  it('is the last step of a retirement application', async () => {
    await renderForm(RETIREMENT);
    await screen.findByText('Passo 3 de 4 · Seus dados');
    await takePhoto();

    await openReview();

    expect(screen.getByText('Passo 4 de 4 · Revisão')).toBeOnTheScreen();
  });

  it('cannot be sent offline', async () => {
    await renderForm(LOAN_BLOCK);
    await openReview();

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
    await openReview();
    await fillField('Sua senha do Amparo', SEEDED_USER.password);

    await pressText('Enviar pedido');

    await waitForResult();
    const values = api.state.requests[0]?.answers.map(({ value }) => value);
    expect(values).toEqual(['001', '0123', '12345-X', 'savings']);
  });

  it('keeps the password out of the store', async () => {
    const { store } = await renderForm(BANK_CHANGE);
    await takePhoto();
    await openReview();
    await fillField('Sua senha do Amparo', 'senha-errada1');

    await pressText('Enviar pedido');

    await screen.findByText('A senha não confere. Digite de novo.');
    expect(JSON.stringify(store.getState())).not.toContain('senha-errada1');
  });

  it('links to the first retirement request when a second is refused', async () => {
    const first = buildRequest({ serviceCategory: 'retirement', protocol: '202600000001' });
    await renderForm(RETIREMENT, ({ api }) => api.state.requests.push(first));
    await takePhoto();
    await submitForm();

    await pressText('Ver o pedido aberto');

    expect(await screen.findByText('Protocolo 2026 0000 0001')).toBeOnTheScreen();
  });
});

describe('result', () => {
  async function submitWithLostResponse() {
    const { api } = await renderForm(LOAN_BLOCK);
    api.setFault({ method: 'POST', path: '/requests', status: 0, isAfterRoute: true });
    await submitForm();
    await screen.findByText('Não foi possível enviar');
    api.setFault(undefined);
  }

  it('hides the screen behind its dialog from screen readers', async () => {
    await renderForm(LOAN_BLOCK);

    await submitForm();

    await waitForResult();
    expect(screen.queryByText('Andamento')).toBeNull();
    expect(screen.getByText('Andamento', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('is a plain success for an unedited retry after a lost response', async () => {
    await submitWithLostResponse();

    await pressText('Tentar de novo');

    expect(await waitForResult()).toBeOnTheScreen();
  });

  it('leads to the first answers for an edited retry after a lost response', async () => {
    await submitWithLostResponse();
    await pressText('Corrigir respostas');
    await fillField('Número do benefício', '9876543210');

    await submitForm();
    await screen.findByText('Recebemos sem as suas últimas mudanças');
    await pressText('Ver o que foi enviado');

    expect(await screen.findByText('012.345.678-9')).toBeOnTheScreen();
  });
});
