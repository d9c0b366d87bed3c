import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { OutboxItemCard } from '../../components/outbox/OutboxItemCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { screenContentStyle } from '../../components/ScreenScrollView';
import { useOutboxItems } from '../../hooks/outbox/useOutbox';

export function OutboxScreen() {
  const { t } = useTranslation();
  const items = useOutboxItems();

  return (
    <Screen header={<ScreenHeader title={t('outbox.title')} subtitle={t('outbox.subtitle')} />}>
      <FlatList
        data={items}
        keyExtractor={(item) => String(item.id)}
        renderItem={({ item }) => <OutboxItemCard item={item} />}
        contentContainerStyle={screenContentStyle}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done"
            tone="success"
            title={t('outbox.empty.title')}
            message={t('outbox.empty.message')}
          />
        }
      />
    </Screen>
  );
}
