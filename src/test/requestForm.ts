/** What a user does on the request form. */
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { RequestFormParams } from '../screens/requests/form/formValues';
import { renderScreen } from './renderScreen';

type Arrange = NonNullable<Parameters<typeof renderScreen>[1]>['arrange'];

export async function renderForm(params: RequestFormParams, arrange?: Arrange) {
  const context = await renderScreen('RequestForm', { params, arrange });
  await screen.findByText('Revisar e enviar');
  return context;
}

export async function pressText(text: string | RegExp): Promise<void> {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

export async function pressLabel(label: string | RegExp): Promise<void> {
  const element = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(element));
}

export async function takePhoto(): Promise<void> {
  await pressText('Adicionar');
  await pressText('Tirar foto');
}

export async function openReview(): Promise<void> {
  await pressText('Revisar e enviar');
  await waitFor(() => expect(screen.getByLabelText('Enviar pedido')).toBeEnabled());
}

export async function submitForm(): Promise<void> {
  await openReview();
  await pressText('Enviar pedido');
}

export function waitForResult() {
  return screen.findByText(/^Guarde este número/);
}
