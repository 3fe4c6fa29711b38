const REDUCED_RATE_INDICATORS = ['IREC-LC123', 'IREC-MEI', 'IREC-FBR'];

/** The agency may reject a pending period. */
export function isPendingIndicator(indicator: string | null | undefined): boolean {
  return indicator?.startsWith('P') ?? false;
}

/** A period paid at a reduced rate counts only for rules with `countsReducedRate`. */
export function isReducedRateIndicator(indicator: string | null | undefined): boolean {
  return REDUCED_RATE_INDICATORS.includes(indicator ?? '');
}
