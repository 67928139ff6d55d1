import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Group } from '@/components/ui/Group';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/screen/Screen';
import { ScrollBody } from '@/components/ui/screen/ScrollBody';
import type { IconName } from '@/constants/icons';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useFormatter } from '@/hooks/useFormatter';
import type { Article } from '@/services/api/schema.gen';
import { getArticlePaywallReason, listSectionArticles } from '@/services/catalogue/articles';

import { LinkRow } from './LinkRow';

export function OtherScreen(): ReactElement {
  const { t, localizeText } = useFormatter();
  const { articles } = useCatalogue();

  function renderArticleRows(section: Article['section'], icon: IconName): ReactElement[] {
    return listSectionArticles(articles, section).map((article) => (
      <LinkRow
        key={article.id}
        icon={icon}
        label={localizeText(article.title)}
        href={`/article/${article.id}`}
        paywallReason={getArticlePaywallReason(article)}
      />
    ));
  }

  const settingsButton = (
    <IconButton
      icon="settings"
      label={t('settings.title')}
      onPress={() => router.navigate('/settings')}
    />
  );

  return (
    <Screen title={t('app.tabs.other')} isTabRoot trailing={settingsButton}>
      <ScrollBody>
        <Group label={t('reference.groups.collection')}>
          <LinkRow
            icon="bookmark"
            label={t('lists.toTry.title')}
            href="/to-try"
            paywallReason="toTry"
          />
          <LinkRow
            icon="humidor"
            label={t('lists.humidor.title')}
            href="/humidor"
            paywallReason="humidor"
          />
          <LinkRow icon="cloud" label={t('cloud.title')} href="/cloud" paywallReason="cloud" />
          <LinkRow icon="chat" label={t('chat.title')} href="/chat" paywallReason="chat" />
        </Group>
        <Group label={t('reference.groups.tuscan')}>
          {renderArticleRows('tuscan', 'book')}
          <LinkRow icon="list" label={t('reference.titles.tuscanList')} href="/tuscan-list" />
          <LinkRow
            icon="euro"
            label={t('reference.titles.tuscanPricesInItaly')}
            href="/tuscan-prices"
          />
        </Group>
        <Group label={t('reference.groups.reference')}>
          {renderArticleRows('humidor', 'drop')}
          {renderArticleRows('pairings', 'drink')}
          <LinkRow icon="trophy" label={t('reference.titles.best2015')} href="/best-2015" />
          <LinkRow
            icon="ruler"
            label={t('reference.titles.classification')}
            href="/classification"
            paywallReason="classification"
          />
          <LinkRow
            icon="search"
            label={t('reference.titles.completeList')}
            href="/complete-list"
            paywallReason="completeList"
          />
          <LinkRow
            icon="table"
            label={t('reference.titles.italianPrices')}
            href="/italian-prices"
            paywallReason="italianPrices"
          />
        </Group>
      </ScrollBody>
    </Screen>
  );
}
