import { buildReportFileName } from '../../../src/utils/visitReport/labels';
import { buildVisitReport } from '../../support/visitReportFactories';

describe('buildReportFileName', () => {
  it.each([
    ['Zoë B.', 'visit-report_zoe_b_2027-01-07_2027-01-13.pdf'],
    ['../Ann/Marie', 'visit-report_ann_marie_2027-01-07_2027-01-13.pdf'],
    ['美咲', 'visit-report_2027-01-07_2027-01-13.pdf'],
  ])('names the report of %s', (displayName, expected) => {
    expect(buildReportFileName(buildVisitReport({ profile: { displayName } }))).toBe(expected);
  });
});
