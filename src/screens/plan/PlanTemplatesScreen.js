import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenList } from '../../components/ScreenList';
import { usePlanTemplates } from '../../hooks/plan/usePlanTemplates';
import { formatItemCounts } from '../../utils/plan/labels';
import { joinDetails } from '../../utils/text';

export function PlanTemplatesScreen({ navigation }) {
  const { t } = useTranslation();
  const templatesQuery = usePlanTemplates();

  function renderTemplate({ item: template }) {
    const counts = { foodCount: template.foods.length, stepCount: template.steps.length };
    return (
      <Card>
        <ListRow
          icon="library-books"
          tone="secondary"
          title={template.name}
          subtitle={joinDetails(formatItemCounts(counts), template.authorName)}
          onPress={() => navigation.navigate('PlanTemplate', { template })}
        />
      </Card>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('plan.templates.title')} subtitle={t('plan.templates.subtitle')} />
      }
    >
      <ScreenList
        query={templatesQuery}
        data={templatesQuery.data}
        errorTitle={t('plan.templates.loadError')}
        emptyState={
          <EmptyState
            icon="library-books"
            tone="secondary"
            title={t('plan.templates.empty.title')}
            message={t('plan.templates.empty.message')}
          />
        }
        renderItem={renderTemplate}
      />
    </Screen>
  );
}
