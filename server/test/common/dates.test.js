import { describe, expect, it } from 'vitest';
import {
  getIsoWeekday,
  getLocalDate,
  listDates,
  requireDateNotInFuture,
} from '../../src/common/dates.js';

describe('getLocalDate', () => {
  it.each([
    ['Pacific/Pago_Pago', '2027-01-12'],
    ['UTC', '2027-01-13'],
    ['Pacific/Kiritimati', '2027-01-14'],
  ])('returns the date in %s', (timeZone, expected) => {
    expect(getLocalDate(new Date('2027-01-13T10:30:00Z'), timeZone)).toBe(expected);
  });
});

describe('listDates', () => {
  it('includes both ends and a leap day', () => {
    expect(listDates('2028-02-28', '2028-03-01')).toEqual([
      '2028-02-28',
      '2028-02-29',
      '2028-03-01',
    ]);
  });
});

describe('getIsoWeekday', () => {
  it.each([
    ['2027-01-11', 1],
    ['2027-01-17', 7],
  ])('numbers %s as %i', (date, expected) => {
    expect(getIsoWeekday(date)).toBe(expected);
  });
});

describe('requireDateNotInFuture', () => {
  const clock = { now: () => new Date('2027-01-13T00:00:00Z') };

  it('accepts the day after the UTC date', () => {
    expect(() => requireDateNotInFuture('2027-01-14', clock)).not.toThrow();
  });

  it('rejects two days after the UTC date', () => {
    expect(() => requireDateNotInFuture('2027-01-15', clock)).toThrow(
      'date 2027-01-15 is later than 2027-01-14',
    );
  });
});
