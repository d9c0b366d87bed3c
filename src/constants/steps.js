/** Step kinds in the order in which Today lists them. */
export const STEP_KINDS = ['routine', 'safe', 'practice', 'note'];

export const STEP_KIND_STYLES = {
  routine: { icon: 'schedule', tone: 'secondary' },
  safe: { icon: 'verified', tone: 'success' },
  practice: { icon: 'eco', tone: 'primary' },
  note: { icon: 'sticky-note-2', tone: 'warning' },
};
