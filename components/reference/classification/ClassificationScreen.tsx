import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArticleText } from '@/components/reference/article/ArticleText';
import { Screen } from '@/components/ui/screen/Screen';
import { bodyStyles, ScrollBody } from '@/components/ui/screen/ScrollBody';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { spacing } from '@/constants/theme';
import { useCatalogue } from '@/hooks/useCatalogue';
import { listSectionArticles } from '@/services/catalogue/articles';
import {
  listColourEntries,
  listShapeEntries,
  listVitolaEntries,
} from '@/services/catalogue/classificationEntries';

import { ClassificationList } from './ClassificationList';

const TABS = ['article', 'vitolas', 'shapes', 'colours'] as const;

export function ClassificationScreen(): ReactElement {
  const { t } = useTranslation();
  const articles = listSectionArticles(useCatalogue().articles, 'classification');
  const [tab, setTab] = useState<(typeof TABS)[number]>('article');

  return (
    <Screen title={t('reference.titles.classification')}>
      <View style={[bodyStyles.content, styles.tabs]}>
        <SegmentedTabs
          options={TABS.map((value) => ({
            value,
            label: t(`reference.classification.tabs.${value}`),
          }))}
          value={tab}
          onSelect={setTab}
        />
      </View>
      {tab === 'article' && (
        <ScrollBody>
          {articles.map((article) => (
            <ArticleText key={article.id} article={article} />
          ))}
        </ScrollBody>
      )}
      {tab === 'vitolas' && <ClassificationList listEntries={listVitolaEntries} />}
      {tab === 'shapes' && <ClassificationList listEntries={listShapeEntries} />}
      {tab === 'colours' && <ClassificationList listEntries={listColourEntries} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingBottom: spacing.xs },
});
