import { getRebookingStart, setRangeEnd, setRangeStart } from '@/utils/appointmentTimes';

const PARIS = 'Europe/Paris';

describe('setRangeEnd', () => {
  test('puts an early end on the next day for a late appointment', () => {
    const range = { from: '2027-01-12T22:00:00Z', to: '2027-01-12T23:00:00Z' };

    expect(setRangeEnd(range, '00:30', PARIS).to).toBe('2027-01-12T23:30:00.000Z');
  });

  test('leaves an end before a daytime start on the same day', () => {
    const range = { from: '2027-01-12T09:00:00Z', to: '2027-01-12T10:00:00Z' };

    expect(setRangeEnd(range, '09:00', PARIS).to).toBe('2027-01-12T08:00:00.000Z');
  });
});

describe('setRangeStart', () => {
  test('keeps the duration', () => {
    const range = { from: '2027-01-12T09:00:00Z', to: '2027-01-12T09:45:00Z' };

    expect(setRangeStart(range, '2027-01-13T13:00:00Z', PARIS).to).toBe('2027-01-13T13:45:00.000Z');
  });

  test('keeps the end of an inverted range', () => {
    const range = { from: '2027-01-12T09:00:00Z', to: '2027-01-12T08:00:00Z' };

    expect(setRangeStart(range, '2027-01-12T07:00:00Z', PARIS).to).toBe('2027-01-12T08:00:00.000Z');
  });
});

describe('getRebookingStart', () => {
  test('keeps the wall-clock time across a DST change', () => {
    const now = new Date('2027-10-25T10:00:00Z');

    expect(getRebookingStart('2027-10-25T07:00:00Z', [], now, PARIS)).toBe(
      '2027-11-01T08:00:00.000Z',
    );
  });

  test('gives the coming weekday for an old appointment', () => {
    const now = new Date('2027-01-12T10:00:00Z');

    expect(getRebookingStart('2026-11-05T09:00:00Z', [], now, PARIS)).toBe(
      '2027-01-14T09:00:00.000Z',
    );
  });

  test('skips the dates that the client has already booked', () => {
    const now = new Date('2027-01-12T10:00:00Z');

    expect(
      getRebookingStart('2027-01-12T09:00:00Z', ['2027-01-19', '2027-01-26'], now, PARIS),
    ).toBe('2027-02-02T09:00:00.000Z');
  });
});
