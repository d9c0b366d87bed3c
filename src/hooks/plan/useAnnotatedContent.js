import { useDraftState } from '../../context/PlanDraftContext';
import { listChanges } from '../../utils/plan/changes';
import { getProblemItemId, listProblems } from '../../utils/plan/problems';

/** Returns the draft's `content`, and `getAnnotations(id)`: the PlanItemRow props of an item. */
export function useAnnotatedContent() {
  const content = useDraftState((state) => state.content);
  const activePlan = useDraftState((state) => state.savedDraft.activePlan);
  // In a first plan every item is new, so the tags would distinguish nothing.
  const changes = activePlan ? listChanges(activePlan, content) : [];
  const problems = listProblems(content);

  function getAnnotations(id) {
    return {
      changeType: changes.find((change) => change.id === id)?.changeType,
      problemCode: problems.find((problem) => getProblemItemId(problem) === id)?.code,
    };
  }

  return { content, getAnnotations };
}
