/** The request form deletes this draft once the application is sent. */
export const PERIOD_REVIEW_DRAFT_KEY = 'retirement-period-review';
