import { buildRange, setRangeBoundary } from '../../../src/utils/visitReport/range';

describe('buildRange', () => {
  it('counts endDate as one of the days', () => {
    expect(buildRange('2027-01-13', 14)).toEqual({
      startDate: '2026-12-31',
      endDate: '2027-01-13',
    });
  });
});

describe('setRangeBoundary', () => {
  it.each([
    ['startDate', '2027-01-01', '2027-01-01', '2027-01-10'],
    ['startDate', '2027-01-12', '2027-01-12', '2027-01-12'],
    ['startDate', '2026-01-10', '2026-01-10', '2027-01-10'],
    ['startDate', '2026-01-09', '2026-01-09', '2027-01-09'],
    ['endDate', '2027-01-13', '2027-01-07', '2027-01-13'],
    ['endDate', '2027-01-02', '2027-01-02', '2027-01-02'],
    ['endDate', '2028-01-08', '2027-01-08', '2028-01-08'],
  ])('turns %s %s into the range %s to %s', (boundary, date, startDate, endDate) => {
    const range = { startDate: '2027-01-07', endDate: '2027-01-10' };

    expect(setRangeBoundary(range, boundary, date)).toEqual({ startDate, endDate });
  });
});
