import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';

import { getDraftQueryKey } from '../hooks/plan/usePlans';
import { createDraftBackup, restoreDraftEditor } from '../services/planDraft/draftBackup';
import { useServices } from './ServicesContext';
import { useApiClient, useUserScope } from './SessionContext';

const PlanDraftContext = createContext(null);

/** Shares one draft editor among the plan screens. `draftQuery` is a loaded `useServerDraft`. */
export function PlanDraftProvider({ profile, draftQuery, children }) {
  const { data: draft, refetch: refetchDraft } = draftQuery;
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { crypto } = useServices();
  const { preferences } = useUserScope();
  const [editor] = useState(() =>
    restoreDraftEditor(preferences, {
      client,
      draft,
      createSeriesId: crypto.createUuid,
      onDraftSaved: (savedDraft) =>
        queryClient.setQueryData(getDraftQueryKey(profile.id), savedDraft),
    }),
  );
  const [backup] = useState(() => createDraftBackup(preferences, editor));

  useEffect(() => editor.startAutosave(), [editor]);

  useEffect(() => {
    editor.receiveDraft(draft);
  }, [editor, draft]);

  useEffect(() => {
    // Sends the restored edits, if any.
    editor.saveDraft();
    return backup.startBackup();
  }, [editor, backup]);

  const value = useMemo(
    () => ({ profile, editor, backup, refetchDraft }),
    [profile, editor, backup, refetchDraft],
  );

  return <PlanDraftContext value={value}>{children}</PlanDraftContext>;
}

/** Returns `{ profile, editor, backup, refetchDraft }`. See `createDraftEditor` for `editor`. */
export function usePlanDraft() {
  return useContext(PlanDraftContext);
}

/** Subscribes to `selectValue(state)`, which must return a primitive or a part of the state. */
export function useDraftState(selectValue) {
  const { editor } = usePlanDraft();
  return useSyncExternalStore(editor.subscribe, () => selectValue(editor.getState()));
}
