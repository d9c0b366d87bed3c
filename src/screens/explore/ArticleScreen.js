import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ArticleBody } from '../../components/explore/ArticleBody';
import { ResourceRows } from '../../components/explore/ResourceRows';
import { IconCircle } from '../../components/IconCircle';
import { IconText } from '../../components/IconText';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../constants/theme';
import { getTopicStyle } from '../../constants/topics';
import { useResources } from '../../hooks/explore/useResources';

const MAX_RELATED_RESOURCE_COUNT = 3;

/** Opens from a loaded list, so the article is absent only after a refetch removed it. */
export function ArticleScreen({ route }) {
  const { t } = useTranslation();
  const { data: resources = [] } = useResources();
  const resource = resources.find(({ id }) => id === route.params.resourceId);

  if (!resource) {
    return (
      <Screen header={<ScreenHeader title={t('tabs.resources')} />}>
        <ScreenScrollView>
          <EmptyState
            icon="menu-book"
            title={t('explore.article.removed.title')}
            message={t('explore.article.removed.message')}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  const { title, topic, minutes, body } = resource;
  const relatedResources = resources
    .filter((other) => other !== resource && other.topic === topic)
    .slice(0, MAX_RELATED_RESOURCE_COUNT);

  return (
    <Screen
      header={<ScreenHeader title={topic} subtitle={t('explore.readingTime', { minutes })} />}
    >
      <ScreenScrollView>
        <Card style={styles.article}>
          <IconCircle {...getTopicStyle(topic)} size={52} />
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.6}>
            {title}
          </AppText>
          <ArticleBody markdown={body} />
          <IconText icon="info-outline">{t('explore.article.disclaimer')}</IconText>
        </Card>
        {relatedResources.length > 0 && (
          <Card>
            <SectionHeader title={t('explore.article.related')} />
            <ResourceRows resources={relatedResources} />
          </Card>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  article: { gap: spacing.lg, padding: spacing.xl },
});
