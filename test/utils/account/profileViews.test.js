import '../../../src/locales';
import { getViewerName, groupViewsByDate } from '../../../src/utils/account/profileViews';

it('groups views by date in their order', () => {
  const views = [{ date: '2027-01-13' }, { date: '2027-01-13' }, { date: '2027-01-11' }];

  const groups = groupViewsByDate(views);

  expect(groups.map((group) => [group.date, group.views.length])).toEqual([
    ['2027-01-13', 2],
    ['2027-01-11', 1],
  ]);
});

it.each([
  ['You', { viewerId: 'current', viewerName: 'Sam', viewerRole: 'family' }],
  ['Dana', { viewerId: 'other', viewerName: 'Dana', viewerRole: 'clinician' }],
  ['A family member', { viewerId: 'other', viewerName: null, viewerRole: 'family' }],
  ['A former clinician', { viewerId: null, viewerName: null, viewerRole: 'clinician' }],
])('names a viewer "%s"', (expected, view) => {
  expect(getViewerName(view, 'current')).toBe(expected);
});
