import { http, HttpResponse, type RequestHandler } from 'msw';

import type {
  BenefitRecord,
  DeclarationInput,
  DeclarationRecord,
} from '../../src/services/api/generated';
import type { MemoryState } from '.';
import {
  buildUrl,
  createProblemResponse,
  generateId,
  getRelativeInstant,
  slicePage,
} from './support';

const VERIFICATION_CODE = '4820917365502841';
/** Encodes https://amparo.example/verify?code=4820917365502841. */
const QR_CODE =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAUgAAAFIAQAAAAAab1qeAAABiUlEQVR42u2aS5KDMAwFVbn/nZUasKRnskHyctpJAQatup71s83fDsMSSyyxxPJpafe4ptf9npp+8Y+9Hf/Z0gr/uibaP6DyBZ4NnrccQ6IXS4t3Bs8pz4vovdDDHcDzRJ/pN++VD88j/2kLbc3xnyOeKcyfH/F9wDOTpwjsNakBz57/rPxTMMszPN/rM8J6RCKvfN6JR9N4FOzWP6OSoc9uPPItXaqX4kbh2Vjv4ShFn+lBHX329blQRqUplTz50kSfvmkzlSo28Gzkn1m5L6nuPgCe/fpI68zQp0U7FJ6DfMmfHMk/T+p31468y/rHfw70GbKsi2WwJ74P6vcU6VYdxYqHZ9t/WrpRVWY16+HZ5Bl+M1pN0rqH50Sf0mLKDpMlUHi2eEZ6VBtGGozg2auPqntc6rTaPoZnP/8Mbcqece0hw7NfHwk7aSSTf9rJ+ZDsgZievYHnjGcUnC4P6PNUny7HG+jXHfjPrZ9kj7IJnu34biaBPXsj7B9N809OHWOJJZZYvrb8AixCST4JDMODAAAAAElFTkSuQmCC';

export function createDeclarationsState() {
  return { declarations: [] as DeclarationRecord[] };
}

export function addDeclaration(
  state: MemoryState,
  benefit: BenefitRecord,
  overrides: Partial<DeclarationRecord> = {},
): DeclarationRecord {
  const declaration: DeclarationRecord = {
    id: generateId(),
    benefitId: benefit.id,
    periodFrom: '2026-01-01',
    periodTo: '2026-12-31',
    issuedAt: getRelativeInstant(0),
    verificationCode: VERIFICATION_CODE,
    verificationUrl: 'https://amparo.example/verify',
    qrCode: QR_CODE,
    holderName: state.profile.fullName,
    holderSocialName: state.profile.socialName,
    holderCpf: state.profile.cpf,
    benefitNumber: benefit.number,
    benefitKind: benefit.kind,
    benefitStartDate: benefit.startDate,
    benefitEndDate: benefit.endDate,
    benefitActive: benefit.active,
    monthlyAmount: benefit.monthlyAmount,
    ...overrides,
  };
  state.declarations.unshift(declaration);
  return declaration;
}

export function createDeclarationsHandlers(state: MemoryState): RequestHandler[] {
  return [
    http.get(buildUrl('/declarations'), ({ request }) =>
      HttpResponse.json(slicePage(state.declarations, request)),
    ),
    http.post<never, DeclarationInput>(buildUrl('/declarations'), async ({ request }) => {
      const terms = await request.json();
      const benefit = state.benefits.find(({ id }) => id === terms.benefitId);
      if (!benefit) return createProblemResponse(404, 'not_found');
      if (
        terms.periodFrom < benefit.startDate ||
        terms.periodTo > (benefit.endDate ?? terms.periodTo)
      ) {
        return createProblemResponse(422, 'period_outside_benefit');
      }
      return HttpResponse.json(addDeclaration(state, benefit, terms), { status: 201 });
    }),
  ];
}
