import { listChanges } from '../../utils/plan/changes';
import { EMPTY_CONTENT, getContent, isEqualContent } from '../../utils/plan/content';
import { listConflicts } from '../../utils/plan/merge';
import { getRoutineTextError } from '../../utils/plan/problems';

/**
 * - `savedDraft`: the server's draft that `content` is based on.
 * - `content`: what the editor shows, including unsaved edits.
 * - `remoteDraft`: a newer server draft that is not merged yet. Saves wait for its merge.
 * - `pendingRequest`: the body of a save that has no definite response yet.
 * - `hasMergedChanges`: a merge changed `content` after the user's last edit.
 */
export function createDraftState(savedDraft) {
  return {
    savedDraft,
    content: getContent(savedDraft),
    remoteDraft: null,
    pendingRequest: null,
    saveError: null,
    isEdited: false,
    hasMergedChanges: false,
  };
}

export function getMergeContents({ savedDraft, content, remoteDraft }) {
  return { base: savedDraft, local: content, remote: remoteDraft };
}

export function listDraftConflicts(state) {
  return state.remoteDraft ? listConflicts(getMergeContents(state)) : [];
}

export function listDraftChanges({ savedDraft, content }) {
  return listChanges(savedDraft.activePlan, content);
}

/** @returns {'saved' | 'saving' | 'conflict' | 'invalid' | 'error'} */
export function getSaveStatus(state) {
  if (!state.pendingRequest && isEqualContent(state.savedDraft, state.content)) {
    return 'saved';
  }
  if (listDraftConflicts(state).length > 0) {
    return 'conflict';
  }
  if (getRoutineTextError(state.content.routineText)) {
    return 'invalid';
  }
  return state.saveError ? 'error' : 'saving';
}

export function canSendContent(state) {
  return !state.remoteDraft && ['saving', 'error'].includes(getSaveStatus(state));
}

/** False while the editor shows an unedited copy of the active plan, or an unedited empty plan. */
export function hasDraft(state) {
  return state.savedDraft.id !== null || getSaveStatus(state) !== 'saved';
}

export function isDraftEmpty({ content }) {
  return isEqualContent(content, EMPTY_CONTENT);
}
