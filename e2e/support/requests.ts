import { randomUUID } from 'node:crypto';

import type { RequestDetail, UploadReceipt } from '../../src/services/api/generated';
import type { ApiClient } from './apiClient';
import { generateJpeg } from './photos';

export interface RequestOptions {
  serviceCode: string;
  answers: Record<string, string>;
  /** The photo fields to fill, with one photo each. */
  photoFields: string[];
  /** For a service that requires it. */
  password?: string;
}

/** "Auxílio por incapacidade temporária", which requires an assessment. */
const DEFAULT_REQUEST: RequestOptions = {
  serviceCode: 'temporary_disability',
  answers: { lastDayWorked: '2024-12-18', workAccident: 'no' },
  photoFields: ['medicalCertificate'],
};

export async function uploadPhoto(userApi: ApiClient): Promise<string> {
  const response = await userApi.context.post('/uploads', {
    multipart: { file: generateJpeg() },
    headers: { 'Idempotency-Key': randomUUID() },
    failOnStatusCode: true,
  });
  const receipt: UploadReceipt = await response.json();
  return receipt.id;
}

/** Submits a request as the user of `userApi`. */
export async function createRequest(
  userApi: ApiClient,
  { serviceCode, answers, photoFields, password } = DEFAULT_REQUEST,
): Promise<RequestDetail> {
  const services = await userApi.get<{ id: string; code: string }[]>('/service-types');
  const service = services.find(({ code }) => code === serviceCode);
  if (!service) {
    throw new Error(`No active service has the code ${serviceCode}.`);
  }
  const photos: Record<string, string[]> = {};
  for (const field of photoFields) {
    photos[field] = [await uploadPhoto(userApi)];
  }
  return userApi.post('/requests', { serviceTypeId: service.id, answers, photos, password });
}

export async function moveRequest(
  operatorApi: ApiClient,
  requestId: string,
  move: { status: RequestDetail['status']; message?: string; dueDate?: string },
): Promise<void> {
  await operatorApi.post(`/operator/requests/${requestId}/status`, move);
}
