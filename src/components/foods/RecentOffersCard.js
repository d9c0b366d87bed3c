import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { colors } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { useMealLogLink } from '../../hooks/entries/useMealLogLink';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { formatCalendarDate, formatRelativeDate } from '../../utils/dateLabels';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { DividedList } from '../DividedList';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';

const COLLAPSED_OFFER_COUNT = 5;

function OfferRow({ offer }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const currentDate = useCurrentDate();
  const { openMealLog, isLoading } = useMealLogLink();
  const isMeal = offer.source === 'meal';
  // The date on a clinician's phone can differ from the family's, so "Today" could be wrong.
  const dateLabel =
    user.role === 'clinician'
      ? formatCalendarDate(offer.date)
      : formatRelativeDate(offer.date, currentDate);

  return (
    <ListRow
      title={t(`levels.full.${offer.level}`)}
      subtitle={joinDetails(
        dateLabel,
        isMeal ? t(`meals.types.${offer.mealType}`) : offer.stepTitle,
      )}
      trailing={isLoading ? <ActivityIndicator aria-hidden color={colors.primary} /> : undefined}
      onPress={isMeal ? () => openMealLog(offer.entryId) : undefined}
    >
      {Boolean(offer.note) && (
        <AppText variant="secondary" numberOfLines={isMeal ? 2 : undefined}>
          {offer.note}
        </AppText>
      )}
    </ListRow>
  );
}

export function RecentOffersCard({ offers }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleOffers = isExpanded ? offers : offers.slice(0, COLLAPSED_OFFER_COUNT);

  return (
    <Card>
      <SectionHeader icon="history" title={t('foods.detail.recent')} />
      <DividedList>
        {visibleOffers.map((offer) => (
          <OfferRow key={offer.entryId} offer={offer} />
        ))}
      </DividedList>
      {visibleOffers.length < offers.length && (
        <Button
          isCompact
          variant="tonal"
          label={t('common.showMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
