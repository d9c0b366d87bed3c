import { focusManager, onlineManager } from '@tanstack/react-query';

import { classifyFailure, getErrorStatus } from '../../api/errors';
import { discardPlanDraft, getPlanDraft, publishPlan, savePlanDraft } from '../../api/plans';
import { applyPlanTemplate } from '../../api/planTemplates';
import { createMutex } from '../../utils/mutex';
import { isEqualContent, toContentRequest } from '../../utils/plan/content';
import { getBackoffDelayMs } from '../outbox/backoff';
import { canSendContent, createDraftState } from './draftState';
import { createDraftStore } from './draftStore';

const AUTOSAVE_DELAY_MS = 800;

/**
 * Edits `draft`, a response of GET /plans/draft, and saves each edit after a delay. Requests run
 * one at a time, because each needs the revision that the previous one returned. `onDraftSaved`
 * receives the server's draft after each successful write.
 */
export function createDraftEditor({ client, draft, createSeriesId, onDraftSaved }) {
  const { profileId } = draft;
  const mutex = createMutex();
  const store = createDraftStore({ draft, createSeriesId, onContentChange: scheduleSave });
  const { getState, updateState } = store;
  let isAutosaveEnabled = false;
  let saveTimer;
  let failureCount = 0;

  function scheduleSave(delayMs = AUTOSAVE_DELAY_MS) {
    clearTimeout(saveTimer);
    if (isAutosaveEnabled) {
      saveTimer = setTimeout(saveDraft, delayMs);
    }
  }

  function getRevisionParams() {
    return { profileId, revision: getState().savedDraft.revision };
  }

  function replaceDraft(nextDraft) {
    updateState(createDraftState(nextDraft));
    onDraftSaved(nextDraft);
  }

  /** Runs `sendRequests` exclusively. A 409 loads the newer draft before it is rethrown. */
  function runRequests(sendRequests) {
    return mutex.runExclusive(async () => {
      try {
        // After a lost response, only the identical body returns its revision instead of a 409.
        await sendPendingRequest();
        return await sendRequests();
      } catch (error) {
        if (getErrorStatus(error) === 409) {
          store.receiveDraft(await getPlanDraft(client, { profileId }));
        }
        throw error;
      }
    });
  }

  async function sendPendingRequest() {
    const { pendingRequest, savedDraft } = getState();
    if (!pendingRequest) {
      return;
    }
    try {
      const nextDraft = { ...savedDraft, ...(await savePlanDraft(client, pendingRequest)) };
      failureCount = 0;
      updateState({ savedDraft: nextDraft, pendingRequest: null, saveError: null });
      onDraftSaved(nextDraft);
    } catch (error) {
      if (classifyFailure(error) !== 'transient') {
        updateState({ pendingRequest: null });
      }
      throw error;
    }
  }

  async function sendContent() {
    if (canSendContent(getState())) {
      const pendingRequest = { ...getRevisionParams(), ...toContentRequest(getState().content) };
      updateState({ pendingRequest });
      await sendPendingRequest();
    }
  }

  /** Saves at once. It never rejects: a failure becomes the state's `saveError`. */
  async function saveDraft() {
    clearTimeout(saveTimer);
    try {
      await runRequests(sendContent);
    } catch (error) {
      updateState({ saveError: getErrorStatus(error) === 409 ? null : error });
      if (classifyFailure(error) === 'transient') {
        failureCount += 1;
        scheduleSave(getBackoffDelayMs(failureCount));
      }
    }
  }

  /** Resolves with the published plan, or null if the saved content is not `reviewedContent`. */
  function publishDraft(reviewedContent) {
    return runRequests(async () => {
      await sendContent();
      if (!isEqualContent(reviewedContent, getState().savedDraft)) {
        return null;
      }
      return publishPlan(client, getRevisionParams());
    });
  }

  function discardDraft() {
    return runRequests(async () => {
      await discardPlanDraft(client, getRevisionParams());
      replaceDraft(await getPlanDraft(client, { profileId }));
    });
  }

  function applyTemplate(templateId) {
    return runRequests(async () => {
      const plan = await applyPlanTemplate(client, { templateId, ...getRevisionParams() });
      replaceDraft({ ...getState().savedDraft, ...plan });
    });
  }

  /** Also saves on reconnect and on entering the background. Returns the stop function. */
  function startAutosave() {
    isAutosaveEnabled = true;
    const unsubscribeFromNetwork = onlineManager.subscribe(saveDraft);
    const unsubscribeFromFocus = focusManager.subscribe(saveDraft);

    return function stopAutosave() {
      isAutosaveEnabled = false;
      clearTimeout(saveTimer);
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
    };
  }

  return {
    getState,
    subscribe: store.subscribe,
    updateContent: store.updateContent,
    suspendMerges: store.suspendMerges,
    resolveConflicts: store.mergeRemoteDraft,
    receiveDraft: (receivedDraft) => mutex.runExclusive(() => store.receiveDraft(receivedDraft)),
    startAutosave,
    saveDraft,
    publishDraft,
    discardDraft,
    applyTemplate,
  };
}
