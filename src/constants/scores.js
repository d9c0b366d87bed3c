export const SCORES = [1, 2, 3, 4, 5];

const ASCENDING_ICONS = {
  1: 'sentiment-very-dissatisfied',
  2: 'sentiment-dissatisfied',
  3: 'sentiment-neutral',
  4: 'sentiment-satisfied',
  5: 'sentiment-very-satisfied',
};

/** Icons by scale and score. 5 is the best calmness and mood, but the highest stress. */
export const SCORE_ICONS = {
  calmness: ASCENDING_ICONS,
  selfMood: ASCENDING_ICONS,
  caregiverStress: {
    1: 'sentiment-very-satisfied',
    2: 'sentiment-satisfied',
    3: 'sentiment-neutral',
    4: 'sentiment-dissatisfied',
    5: 'sentiment-very-dissatisfied',
  },
};
