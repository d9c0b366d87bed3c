import '../../../src/locales';
import {
  formatMessageAge,
  getMessageCaption,
  getMessagePreview,
} from '../../../src/utils/messages/labels';

const MESSAGE = {
  senderId: 'sam',
  senderName: null,
  senderTitle: null,
  senderRole: 'family',
  body: '',
  recordedAt: '2027-01-13T18:42:00',
};

it.each([
  [{ senderName: 'Amir Khan', senderTitle: 'Dietitian' }, 'Amir Khan, Dietitian · 6:42 PM'],
  [{ senderName: null }, 'Family member · 6:42 PM'],
  [{ senderId: null, senderRole: 'clinician' }, 'Former care team member · 6:42 PM'],
])('captions a received message with %j as "%s"', (fields, expectedCaption) => {
  const options = { isOwn: false, hasSenderLabel: true };

  expect(getMessageCaption({ ...MESSAGE, ...fields }, options)).toBe(expectedCaption);
});

it("previews the user's own photo-only message", () => {
  expect(getMessagePreview(MESSAGE, 'sam')).toBe('You: Photo');
});

it.each([
  ['2027-01-13', '6:42 PM'],
  ['2027-01-14', 'Yesterday'],
])('formats the age of a message on %s as "%s"', (currentDate, expectedLabel) => {
  expect(formatMessageAge(MESSAGE, currentDate)).toBe(expectedLabel);
});
