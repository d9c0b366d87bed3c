import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getPublishProblems } from '../api/plans';
import { useDraftState, usePlanDraft } from '../context/PlanDraftContext';
import { invalidateProfileLists, invalidateProfileQueries } from '../services/cache/invalidation';
import { isEqualContent } from '../utils/plan/content';
import { listProblems } from '../utils/plan/problems';

/**
 * `problems` block the publish. They, and `error`, apply to the current content: a later edit or
 * merge clears the result of an earlier attempt.
 */
export function usePublishDraft(onPublished) {
  const queryClient = useQueryClient();
  const { profile, editor } = usePlanDraft();
  const content = useDraftState((state) => state.content);
  const mutation = useMutation({
    mutationFn: (reviewedContent) => editor.publishDraft(reviewedContent),
    onSettled() {
      invalidateProfileQueries(queryClient, profile.id);
      invalidateProfileLists(queryClient);
    },
  });
  const error =
    mutation.error && isEqualContent(mutation.variables, content) ? mutation.error : null;
  const serverProblems = getPublishProblems(error);
  const hasServerProblems = serverProblems.length > 0;

  function publishDraft() {
    mutation.mutate(content, { onSuccess: (plan) => plan && onPublished(plan) });
  }

  return {
    publishDraft,
    isPublishing: mutation.isPending || Boolean(mutation.data),
    problems: hasServerProblems ? serverProblems : listProblems(content),
    error: hasServerProblems ? null : error,
  };
}

export function useDiscardDraft() {
  const { editor } = usePlanDraft();
  return useMutation({ mutationFn: () => editor.discardDraft() });
}

export function useApplyTemplate() {
  const { editor } = usePlanDraft();
  return useMutation({ mutationFn: (templateId) => editor.applyTemplate(templateId) });
}
