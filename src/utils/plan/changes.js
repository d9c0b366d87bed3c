import { EDITOR_STEP_KINDS } from '../../constants/plans';
import {
  EMPTY_CONTENT,
  FOOD_LIST,
  STEP_LIST,
  indexItems,
  isEqualText,
  isReordered,
} from './content';

function getChangeType(previous, current) {
  if (!previous) {
    return 'added';
  }
  return current ? 'changed' : 'removed';
}

function createChange(itemType, id, previous, current) {
  return { itemType, id, changeType: getChangeType(previous, current), previous, current };
}

function listItemChanges(previousContent, content, list) {
  const previousItems = indexItems(previousContent, list);
  const currentItems = indexItems(content, list);

  return [...new Set([...currentItems.keys(), ...previousItems.keys()])]
    .map((id) => createChange(list.itemType, id, previousItems.get(id), currentItems.get(id)))
    .filter(({ previous, current }) => !list.isEqual(previous, current));
}

function listSeriesIds(content, kind) {
  return content.steps.filter((step) => step.kind === kind).map((step) => step.seriesId);
}

/** The family sees steps grouped by kind, so only the order within a kind counts. */
function listOrderChanges(previousContent, content) {
  return EDITOR_STEP_KINDS.map((kind) =>
    createChange('order', kind, listSeriesIds(previousContent, kind), listSeriesIds(content, kind)),
  ).filter(({ previous, current }) => isReordered(previous, current));
}

function listRoutineChanges({ routineText: previousText }, { routineText }) {
  if (isEqualText(previousText, routineText)) {
    return [];
  }
  return [createChange('routineText', 'routineText', previousText, routineText.trim())];
}

/**
 * Lists the differences between `activePlan`, which may be null, and `content`. Each is
 * `{ itemType, id, changeType, previous, current }`.
 */
export function listChanges(activePlan, content) {
  const previousContent = activePlan ?? EMPTY_CONTENT;
  return [
    ...listItemChanges(previousContent, content, FOOD_LIST),
    ...listItemChanges(previousContent, content, STEP_LIST),
    ...listOrderChanges(previousContent, content),
    ...listRoutineChanges(previousContent, content),
  ];
}
