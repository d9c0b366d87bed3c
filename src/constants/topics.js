const TOPIC_STYLES = new Map([
  ['finding care', { icon: 'medical-services', tone: 'primary' }],
  ['arfid', { icon: 'psychology', tone: 'secondary' }],
  ['caregivers', { icon: 'spa', tone: 'success' }],
  ['teens and adults', { icon: 'emoji-people', tone: 'accent' }],
]);
const DEFAULT_TOPIC_STYLE = { icon: 'menu-book', tone: 'primary' };

/** Returns `{ icon, tone }`. An operator's own articles can have any `topic`. */
export function getTopicStyle(topic) {
  return TOPIC_STYLES.get(topic.toLowerCase()) ?? DEFAULT_TOPIC_STYLE;
}
