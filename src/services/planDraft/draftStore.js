import { createObservableValue } from '../../utils/observableValue';
import { isEqualContent } from '../../utils/plan/content';
import { updateFoodNames } from '../../utils/plan/edits';
import { mergeContents } from '../../utils/plan/merge';
import { createDraftState, getMergeContents, listDraftConflicts } from './draftState';

/**
 * Holds the state of `createDraftState`, and merges newer server drafts into it. It calls
 * `onContentChange` after each edit and merge.
 */
export function createDraftStore({ draft, createSeriesId, onContentChange }) {
  const {
    getValue: getState,
    setValue,
    subscribe,
  } = createObservableValue(createDraftState(draft));
  let suspensionCount = 0;

  function updateState(changes) {
    setValue({ ...getState(), ...changes });
  }

  function updateContent(getNextContent) {
    const content = getNextContent(getState().content);
    updateState({ content, isEdited: true, hasMergedChanges: false });
    onContentChange();
  }

  /** `resolutionsById` maps a conflict's id to 'local', 'remote' or 'both'. */
  function mergeRemoteDraft(resolutionsById) {
    const state = getState();
    if (!state.remoteDraft) {
      return;
    }
    const content = mergeContents(getMergeContents(state), { resolutionsById, createSeriesId });
    updateState({
      savedDraft: state.remoteDraft,
      content: updateFoodNames(content, state.remoteDraft.foods),
      remoteDraft: null,
      saveError: null,
      hasMergedChanges: state.isEdited && !isEqualContent(content, state.content),
    });
    onContentChange();
  }

  function mergeIfUnblocked() {
    if (suspensionCount === 0 && listDraftConflicts(getState()).length === 0) {
      mergeRemoteDraft();
    }
  }

  function receiveDraft(receivedDraft) {
    const { savedDraft, remoteDraft, pendingRequest, content } = getState();
    // A newer revision may be the result of `pendingRequest`; only its retry can tell.
    if (pendingRequest || receivedDraft.revision < (remoteDraft ?? savedDraft).revision) {
      return;
    }
    if (receivedDraft.revision === savedDraft.revision) {
      updateState({
        savedDraft: receivedDraft,
        content: updateFoodNames(content, receivedDraft.foods),
      });
      return;
    }
    updateState({ remoteDraft: receivedDraft });
    mergeIfUnblocked();
  }

  /**
   * Defers merges until the returned function is called. A form holds a copy of its item, so its
   * submit would overwrite a change that was merged while it was open.
   */
  function suspendMerges() {
    suspensionCount += 1;
    return function resumeMerges() {
      suspensionCount -= 1;
      mergeIfUnblocked();
    };
  }

  return {
    getState,
    subscribe,
    updateState,
    updateContent,
    mergeRemoteDraft,
    receiveDraft,
    suspendMerges,
  };
}
