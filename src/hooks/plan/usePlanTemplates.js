import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { createPlanTemplate, deletePlanTemplate, listPlanTemplates } from '../../api/planTemplates';
import { useServices } from '../../context/ServicesContext';
import { useApiClient } from '../../context/SessionContext';
import { usePagedQuery } from '../usePagedQuery';

const PLAN_TEMPLATES_QUERY_KEY = ['planTemplates'];

export function usePlanTemplates() {
  const client = useApiClient();
  return usePagedQuery({
    queryKey: PLAN_TEMPLATES_QUERY_KEY,
    fetchPage: (cursor) => listPlanTemplates(client, { cursor }),
    // No socket event reports a colleague's new template.
    refetchOnMount: 'always',
  });
}

function useTemplateMutation(sendRequest) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(client, variables),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PLAN_TEMPLATES_QUERY_KEY }),
  });
}

/** Creates one template per mounted hook: a retry replaces the previous attempt's template. */
export function useCreatePlanTemplate() {
  const { crypto } = useServices();
  const attemptedId = useRef(null);

  return useTemplateMutation(async (client, template) => {
    // An attempt that lost its response may have stored text that the user has since removed.
    if (attemptedId.current) {
      await deletePlanTemplate(client, { id: attemptedId.current });
    }
    attemptedId.current = crypto.createUuid();
    return createPlanTemplate(client, { ...template, id: attemptedId.current });
  });
}

export function useDeletePlanTemplate() {
  return useTemplateMutation(deletePlanTemplate);
}
