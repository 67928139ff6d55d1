import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/screen/Screen';
import { ScrollBody } from '@/components/ui/screen/ScrollBody';
import { spacing } from '@/constants/theme';

import { ContactGroup } from './ContactRow';

const SECTIONS = ['phone', 'account', 'cloud', 'chat', 'catalogue', 'crashes', 'deletion'] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.privacy.title')}>
      <ScrollBody>
        <Notice
          icon="privacy"
          title={t('settings.privacy.summary.title')}
          message={t('settings.privacy.summary.body')}
        />
        {SECTIONS.map((section) => (
          <View key={section} style={styles.section}>
            <AppText variant="heading" role="heading">
              {t(`settings.privacy.${section}.title`)}
            </AppText>
            <AppText variant="article">{t(`settings.privacy.${section}.body`)}</AppText>
          </View>
        ))}
        <ContactGroup />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
