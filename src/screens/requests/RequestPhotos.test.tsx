import { act, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { UNREADABLE_URI } from '../../../dev/fakes/photos';
import { fillField } from '../../test/formActions';
import {
  pressLabel,
  pressText,
  renderForm,
  submitForm,
  takePhoto,
  waitForResult,
} from '../../test/requestForm';

const CERTIFICATE = {
  serviceCode: 'contribution_certificate',
  answers: { receivingBody: 'Prefeitura' },
};
const BODY_LABEL = 'Órgão que vai receber a certidão';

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
    expect(api.state.requests[0]?.attachments).toHaveLength(1);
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
    await fillField(BODY_LABEL, 'Prefeitura de Ouro Preto');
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
    await fillField(BODY_LABEL, 'Prefeitura de Ouro Preto');
    await pressLabel('Voltar');
    await pressText('Guardar e sair');

    await pressText('Novo pedido');
    await pressText('Certidão de tempo de contribuição');

    expect(await screen.findByLabelText(BODY_LABEL)).toHaveDisplayValue('');
    expect(screen.queryByText('Continuar de onde parou?')).toBeNull();
  });
});
