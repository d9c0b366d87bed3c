import '../../../src/locales';
import {
  buildCaseloadRows,
  describePatient,
  formatPatientSummary,
  formatReviewReason,
} from '../../../src/utils/patient/caseload';

const REVIEW_FIELDS = { reviewReasons: [{ type: 'noActivePlan' }] };

function buildPatient(displayName, fields) {
  return {
    id: displayName,
    displayName,
    ageBand: 'child',
    status: 'active',
    today: '2027-01-13',
    lastLogDate: null,
    reviewReasons: [],
    practice: { percent: 75 },
    activity: [],
    ...fields,
  };
}

describe('buildCaseloadRows', () => {
  it('continues a group across pages', () => {
    const pages = [
      { items: [buildPatient('Milo', REVIEW_FIELDS)] },
      { items: [buildPatient('Theo', REVIEW_FIELDS), buildPatient('Elena')] },
    ];

    expect(buildCaseloadRows(pages, '')).toMatchObject([
      { id: 'Milo', group: 'review', isFirst: true, isLast: false },
      { id: 'Theo', group: 'review', isFirst: false, isLast: true },
      { id: 'Elena', group: 'others', isFirst: true, isLast: true },
    ]);
  });

  it('assigns no group when no patient has a review reason', () => {
    const pages = [{ items: [buildPatient('Elena')] }];

    expect(buildCaseloadRows(pages, '')).toMatchObject([{ group: null }]);
  });

  it('keeps only the later row of a patient who is on two pages', () => {
    const pages = [
      { items: [buildPatient('Milo', REVIEW_FIELDS)] },
      { items: [buildPatient('Milo')] },
    ];

    expect(buildCaseloadRows(pages, '')).toMatchObject([{ id: 'Milo', group: null }]);
  });

  it('ignores case, accents and outer spaces in search', () => {
    const pages = [{ items: [buildPatient('Milo'), buildPatient('Zoë')] }];

    expect(buildCaseloadRows(pages, ' ZOE ')).toMatchObject([{ id: 'Zoë' }]);
  });
});

describe('formatReviewReason', () => {
  it.each([
    [{ type: 'unreadMessages', count: 2 }, '2 unread'],
    [{ type: 'noActivePlan' }, 'No active plan'],
    [{ type: 'noRecentLog', dayCount: 6 }, 'No logs for 6 days'],
    [{ type: 'highStress', dayCount: 3 }, 'Stress 4+ on 3 days'],
    [{ type: 'lowMood', dayCount: 4 }, 'Mood 2 or less on 4 days'],
    [
      { type: 'targetReached', foods: [{ name: 'Pear' }, { name: 'Rice' }] },
      'Target reached: Pear, Rice',
    ],
  ])('formats %j', (reason, expected) => {
    expect(formatReviewReason(reason)).toBe(expected);
  });
});

describe('formatPatientSummary', () => {
  it.each([
    [{ practice: { percent: 0 } }, 'Child · practice 0%'],
    [{ practice: { percent: null } }, 'Child'],
    [{ status: 'invited' }, 'Child · not connected'],
    [{ status: 'archived', lastLogDate: '2027-01-02' }, 'Child · last log: January 2'],
  ])('formats %j', (fields, expected) => {
    expect(formatPatientSummary(buildPatient('Milo', fields))).toBe(expected);
  });
});

describe('describePatient', () => {
  it('includes the reasons and a text equivalent of the activity strip', () => {
    const activity = [{ hasLog: true }, { hasLog: false }, { hasLog: true }];

    expect(describePatient(buildPatient('Milo', { ...REVIEW_FIELDS, activity }))).toBe(
      'Milo, Child · practice 75%, No active plan, logged on 2 of the last 7 days',
    );
  });
});
