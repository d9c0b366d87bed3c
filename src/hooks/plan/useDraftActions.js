import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getErrorCode } from '../../api/errors';
import { getPublishProblems } from '../../api/plans';
import { useDraftState, usePlanDraft } from '../../context/PlanDraftContext';
import {
  invalidateProfileLists,
  invalidateProfileQueries,
} from '../../services/cache/invalidation';
import { isEqualContent } from '../../utils/plan/content';
import { listProblems } from '../../utils/plan/problems';

/** `problems` block the publish. Those of a 422 apply until the rejected content changes. */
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
  const isContentRejected = mutation.isError && isEqualContent(mutation.variables, content);
  const serverProblems = isContentRejected ? getPublishProblems(mutation.error) : [];

  function publishDraft() {
    mutation.mutate(content, { onSuccess: (plan) => plan && onPublished(plan) });
  }

  return {
    publishDraft,
    isPublishing: mutation.isPending || Boolean(mutation.data),
    problems: serverProblems.length > 0 ? serverProblems : listProblems(content),
    error: getErrorCode(mutation.error) === 'plan_invalid' ? null : mutation.error,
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
