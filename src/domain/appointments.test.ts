import { canBook, isChangeable, listUpcoming } from './appointments';

const BOOKING = { requestId: 'a', status: 'booked', start: '2027-01-19T11:00:00Z' } as const;
const REQUEST = { id: 'a', status: 'in_analysis', requiresAssessment: true };

it.each([
  ['2027-01-18T10:59:00Z', true],
  ['2027-01-18T11:01:00Z', false],
])('at %s, being able to change a booking is %s', (now, expected) => {
  expect(isChangeable(BOOKING, Date.parse(now))).toBe(expected);
});

it.each([
  ['booked', false],
  ['attended', false],
  ['missed', true],
  ['cancelled', true],
] as const)('after a %s appointment, being able to book is %s', (status, expected) => {
  expect(canBook(REQUEST, [{ ...BOOKING, status }])).toBe(expected);
});

it('does not book a request that lacks a document', () => {
  expect(canBook({ ...REQUEST, status: 'pending_requirement' }, [])).toBe(false);
});

it('lists only future bookings, soonest first', () => {
  const later = { ...BOOKING, start: '2027-02-01T11:00:00Z' };
  const past = { ...BOOKING, start: '2027-01-01T11:00:00Z' };
  const cancelled = { ...BOOKING, status: 'cancelled' } as const;

  const upcoming = listUpcoming([later, past, cancelled, BOOKING], Date.parse('2027-01-10'));

  expect(upcoming).toEqual([BOOKING, later]);
});
