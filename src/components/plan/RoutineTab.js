import { useTranslation } from 'react-i18next';

import { STEP_KIND_STYLES } from '../../constants/steps';
import { useDraftState, usePlanDraft } from '../../context/PlanDraftContext';
import { getRoutineTextError } from '../../utils/plan/problems';
import { Card } from '../Card';
import { ScreenScrollView } from '../ScreenScrollView';
import { SectionHeader } from '../SectionHeader';
import { TextField } from '../TextField';
import { TemplatesHint } from './TemplatesHint';

export function RoutineTab() {
  const { t } = useTranslation();
  const { editor, refetchDraft } = usePlanDraft();
  const routineText = useDraftState((state) => state.content.routineText);

  function handleChangeText(text) {
    editor.updateContent((content) => ({ ...content, routineText: text }));
  }

  return (
    <ScreenScrollView onRefresh={refetchDraft}>
      <Card>
        <SectionHeader {...STEP_KIND_STYLES.routine} title={t('plan.routine.title')} />
        <TextField
          multiline
          label={t('plan.routine.label')}
          placeholder={t('plan.routine.placeholder')}
          value={routineText}
          errorMessage={getRoutineTextError(routineText)}
          onChangeText={handleChangeText}
        />
      </Card>
      <TemplatesHint />
    </ScreenScrollView>
  );
}
