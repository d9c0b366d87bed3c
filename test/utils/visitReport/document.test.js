import '../../../src/locales';
import { buildReportDocument } from '../../../src/utils/visitReport/document';
import {
  buildEmptyVisitReport,
  buildReportFood,
  buildReportNote,
  buildReportPractice,
  buildVisitReport,
} from '../../support/visitReportFactories';

const MARKUP = '<u title="x">Mac & cheese</u>';
const ESCAPED_MARKUP = '&lt;u title=&quot;x&quot;&gt;Mac &amp; cheese&lt;/u&gt;';
const AUTHOR = { authorId: null, authorName: MARKUP, average: 2, entryCount: 1 };

function buildDocument(report, options) {
  return buildReportDocument({
    report,
    clinicName: 'Willow Feeding Clinic',
    creationDate: '2027-01-13',
    hasNotes: true,
    ...options,
  });
}

describe('buildReportDocument', () => {
  it('says that the data is family-reported', () => {
    expect(buildDocument(buildVisitReport())).toContain('This data is family-reported');
  });

  it.each([
    ['patient name', { profile: { displayName: MARKUP, ageBand: 'child' } }],
    ['step title', { practice: buildReportPractice({ title: MARKUP }) }],
    ['food of a step', { practice: buildReportPractice({ foodName: MARKUP }) }],
    ['food name', { foods: [buildReportFood({ name: MARKUP })] }],
    ['new safe food', { newSafeFoods: [{ name: MARKUP, date: '2027-01-07' }] }],
    ['diary author', { diary: { ...buildVisitReport().diary, authors: [AUTHOR, AUTHOR] } }],
    ['note text', { notes: [buildReportNote({ text: MARKUP })] }],
    ['note author', { notes: [buildReportNote({ authorName: MARKUP })] }],
  ])('escapes the %s', (fieldName, fields) => {
    const document = buildDocument(buildVisitReport(fields));

    expect(document).toContain(ESCAPED_MARKUP);
    expect(document).not.toContain(MARKUP);
  });

  it('escapes the clinic name', () => {
    expect(buildDocument(buildVisitReport(), { clinicName: MARKUP })).toContain(ESCAPED_MARKUP);
  });

  it('renders a count of zero', () => {
    expect(buildDocument(buildVisitReport())).toContain('<td>1</td><td>0</td>');
  });

  it('says when the server truncated the notes', () => {
    expect(buildDocument(buildVisitReport({ noteCount: 620 }))).toContain('the latest 1 of 620');
  });

  it('renders no null value or string key for a report without data', () => {
    expect(buildDocument(buildEmptyVisitReport())).not.toMatch(/null|undefined|report\.\w/);
  });
});
