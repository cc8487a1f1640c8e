import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppMark } from '@/components/AppMark';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useWide } from '@/hooks/use-wide';
import { languageNames } from '@/lang/i18n';
import { layout, space } from '@/theme';
import { LegalLinks } from '../info/LegalLinks';
import { Assurances } from './Assurances';
import { cameByInvitation } from './invitation';
import { SignInForm } from './SignInForm';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { language, choose } = usePreferences();
  const wide = useWide();
  const other = language === 'vi' ? 'en' : 'vi';
  const welcome = (
    <Column gap="sm" align={wide ? 'flex-start' : 'center'}>
      <AppMark size={wide ? 96 : 84} />
      <Column gap="xxs">
        <Text variant="largeTitle" heading={1} centered={!wide} maxFontSizeMultiplier={1.5}>
          {t('common.appName')}
        </Text>
        <Text tone="secondary" centered={!wide}>
          {t('account.tagline')}
        </Text>
      </Column>
    </Column>
  );
  return (
    <Screen title={t('account.signIn')} header="none" width={wide ? 'wide' : 'narrow'}>
      <Column gap="xs" style={styles.page}>
        <Row justify="space-between" wrap>
          <Button
            label={t('common.verifyContract')}
            icon="shield-checkmark-outline"
            variant="plain"
            compact
            onPress={() => router.push('/verify')}
          />
          <Button
            label={languageNames[other]}
            icon="globe-outline"
            variant="plain"
            compact
            onPress={() => choose({ language: other })}
          />
        </Row>
        <Column gap="xl" justify="center" style={[styles.page, wide && styles.abreast]}>
          {wide ? (
            <Card style={styles.panel}>
              {welcome}
              <Assurances />
            </Card>
          ) : (
            welcome
          )}
          <Column gap="xl" style={wide && styles.form}>
            {wide && (
              <Text variant="verdict" heading={2}>
                {t(cameByInvitation() ? 'account.welcome' : 'account.signIn')}
              </Text>
            )}
            <SignInForm />
          </Column>
        </Column>
        <LegalLinks />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  abreast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2 * space.xxl,
    paddingBottom: space.xxl,
  },
  panel: { width: layout.narrow, gap: space.xxl, padding: space.xxl + space.sm },
  form: { width: 360 },
});
