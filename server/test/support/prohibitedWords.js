/** Words that measure or grade eating, which no text for families may contain. */
export const PROHIBITED_WORD_PATTERN =
  /amount|portion|calorie|weight|finished|clean plate|healthy|refused|failed|missed|overdue/i;
