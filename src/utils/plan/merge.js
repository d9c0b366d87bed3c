import { FOOD_LIST, STEP_LIST, indexItems, isEqualText, isReordered } from './content';

// A three-way merge of `contents`, `{ base, local, remote }`. Its unit is one food, one step or
// the routine text. A version of an item is undefined where that content does not contain it.

const ROUTINE_TEXT_ID = 'routineText';

/** Returns the side whose version the merge takes, or undefined for a conflict. */
function selectChangedSide({ base, local, remote }, isEqual) {
  if (isEqual(base, remote) || isEqual(local, remote)) {
    return 'local';
  }
  return isEqual(base, local) ? 'remote' : undefined;
}

function compareRoutineText({ base, local, remote }) {
  const versions = { base: base.routineText, local: local.routineText, remote: remote.routineText };
  const side = selectChangedSide(versions, isEqualText);
  return { itemType: 'routineText', id: ROUTINE_TEXT_ID, ...versions, side };
}

function compareItems(contents, list) {
  const base = indexItems(contents.base, list);
  const local = indexItems(contents.local, list);
  const remote = indexItems(contents.remote, list);
  const orderedIds = isReordered([...base.keys()], [...local.keys()])
    ? [...local.keys(), ...remote.keys()]
    : [...remote.keys(), ...local.keys()];

  return [...new Set(orderedIds)].map((id) => {
    const versions = { base: base.get(id), local: local.get(id), remote: remote.get(id) };
    const side = selectChangedSide(versions, list.isEqual);
    return { itemType: list.itemType, id, ...versions, side };
  });
}

/** Lists the items that both sides changed differently, as `{ itemType, id, local, remote }`. */
export function listConflicts(contents) {
  return [
    ...compareItems(contents, FOOD_LIST),
    ...compareItems(contents, STEP_LIST),
    compareRoutineText(contents),
  ].filter((comparison) => !comparison.side);
}

/** A plan holds a food once, and a removal cannot be combined with an edit. */
export function canKeepBoth({ itemType, local, remote }) {
  return itemType !== 'food' && Boolean(local) && Boolean(remote);
}

/** Returns 'local', 'remote' or 'both'. The default for a conflict discards no text. */
export function getResolution(comparison, resolutionsById) {
  const resolution = comparison.side ?? resolutionsById[comparison.id] ?? 'both';
  if (resolution !== 'both' || canKeepBoth(comparison)) {
    return resolution;
  }
  return comparison.local ? 'local' : 'remote';
}

/** `createSeriesId` supplies the id of the local copy of a step that is resolved as 'both'. */
export function mergeContents(contents, { resolutionsById = {}, createSeriesId } = {}) {
  function mergeItem(comparison) {
    const resolution = getResolution(comparison, resolutionsById);
    if (resolution === 'both') {
      return [comparison.remote, { ...comparison.local, seriesId: createSeriesId() }];
    }
    return comparison[resolution] ?? [];
  }

  function mergeText(comparison) {
    const resolution = getResolution(comparison, resolutionsById);
    return resolution === 'both'
      ? `${comparison.remote}\n\n${comparison.local}`
      : comparison[resolution];
  }

  return {
    routineText: mergeText(compareRoutineText(contents)),
    foods: compareItems(contents, FOOD_LIST).flatMap(mergeItem),
    steps: compareItems(contents, STEP_LIST).flatMap(mergeItem),
  };
}
