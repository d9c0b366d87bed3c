import { useTranslation } from 'react-i18next';

import { sortReportFoods } from '../../utils/visitReport/foods';
import { formatPracticeCounts } from '../../utils/visitReport/labels';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { DividedList } from '../DividedList';
import { LevelRing } from '../LevelRing';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';
import { Tag } from '../Tag';
import { WrapRow } from '../WrapRow';

const MAX_ROW_COUNT = 6;

function renderStep(step) {
  return (
    <ListRow
      key={step.seriesId}
      title={step.title}
      subtitle={formatPracticeCounts(step)}
      trailing={<AppText variant="cardTitle">{`${step.percent}%`}</AppText>}
    />
  );
}

function renderFood(food) {
  return <ReportFoodRow key={food.foodId} food={food} />;
}

export function ReportSummary({ report }) {
  const { t } = useTranslation();

  return (
    <>
      {report.newSafeFoods.length > 0 && (
        <Card>
          <SectionHeader icon="verified" tone="success" title={t('report.newSafeFoods')} />
          <WrapRow>
            {report.newSafeFoods.map(({ foodId, name }) => (
              <Tag key={foodId} tone="success" label={name} />
            ))}
          </WrapRow>
        </Card>
      )}
      <Card>
        <SectionHeader icon="eco" title={t('report.practice.title')} />
        <TruncatedList
          items={report.practice.steps}
          renderItem={renderStep}
          emptyMessage={t('report.practice.empty')}
        />
      </Card>
      <Card>
        <SectionHeader icon="restaurant" title={t('report.foods.title')} />
        <TruncatedList
          items={sortReportFoods(report.foods)}
          renderItem={renderFood}
          emptyMessage={t('report.foods.empty')}
        />
      </Card>
    </>
  );
}

function ReportFoodRow({ food }) {
  const { t } = useTranslation();

  return (
    <ListRow
      leading={<LevelRing level={food.bestLevel} size={40} />}
      title={food.name}
      subtitle={t('report.foods.levels', {
        firstLevel: t(`levels.inline.${food.firstLevel}`),
        bestLevel: t(`levels.inline.${food.bestLevel}`),
      })}
      trailing={
        <AppText variant="caption">
          {t('report.foods.offerCount', { count: food.offerCount })}
        </AppText>
      }
    />
  );
}

function TruncatedList({ items, renderItem, emptyMessage }) {
  const { t } = useTranslation();
  const omittedCount = items.length - MAX_ROW_COUNT;

  if (items.length === 0) {
    return <AppText variant="secondary">{emptyMessage}</AppText>;
  }
  return (
    <DividedList>
      {items.slice(0, MAX_ROW_COUNT).map(renderItem)}
      {omittedCount > 0 && (
        <AppText variant="secondary">{t('report.omittedRows', { count: omittedCount })}</AppText>
      )}
    </DividedList>
  );
}
