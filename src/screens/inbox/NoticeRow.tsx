import type { Notice } from '@giaplai/core/notices/notice';
import { wordHappening } from '@giaplai/core/notices/wording';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-palette';
import { HappeningIcon } from '@/screens/history/HappeningIcon';
import { radius, space } from '@/theme';

/** Sentences in which "you" can stand for the person. */
const addressed: Notice['kind'][] = [
  'invited',
  'reminded',
  'party_removed',
  'ownership_moved',
  'access_shared',
  'court_granted',
];

export function NoticeRow({ notice, onOpen }: { notice: Notice; onOpen(): void }): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const format = useFormat();
  const { email } = useSession().user;
  const isUnread = !notice.openedAt;
  const isOfReader =
    !!notice.personName && notice.detail.email === email && addressed.includes(notice.kind);
  const told = isOfReader ? { ...notice, personName: t('inbox.you') } : notice;
  return (
    <Touchable onPress={onOpen} style={[styles.row, { backgroundColor: usePalette().card }]}>
      <HappeningIcon happening={notice} />
      <Column grow gap="xxs">
        <Text variant={isUnread ? 'value' : 'body'}>{wordHappening(told, language)}</Text>
        <Text variant="note" tone="secondary" numberOfLines={2}>
          {notice.contractTitle}
        </Text>
        <Row wrap justify="space-between">
          <Text variant="small" tone="secondary">
            {format.recent(notice.at)}
          </Text>
          {isUnread && (
            <Text variant="badge" tone="primary">
              {t('inbox.unread')}
            </Text>
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.row,
    outlineOffset: -2,
  },
});
