import '../../../src/locales';
import { getViewerName } from '../../../src/utils/account/profileViews';

it.each([
  ['You', { viewerId: 'current', viewerName: 'Sam', viewerRole: 'family' }],
  ['Dana', { viewerId: 'other', viewerName: 'Dana', viewerRole: 'clinician' }],
  ['A family member', { viewerId: 'other', viewerName: null, viewerRole: 'family' }],
  ['A former clinician', { viewerId: null, viewerName: null, viewerRole: 'clinician' }],
])('names a viewer "%s"', (expected, view) => {
  expect(getViewerName(view, 'current')).toBe(expected);
});
