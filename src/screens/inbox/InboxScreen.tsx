import type { Notice } from '@giaplai/core/notices/notice';
import { placeOf } from '@giaplai/core/notices/place';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useAction } from '@/hooks/use-action';
import { useOnline } from '@/hooks/use-online';
import { useInbox, useOpenNotices, useUnreadCount } from '@/store/notices';
import { NoticeRow } from './NoticeRow';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const online = useOnline();
  const inbox = useInbox();
  const unread = useUnreadCount();
  const openNotices = useOpenNotices();
  const markAll = useAction(() => openNotices({}));

  const askToMarkAll = async (): Promise<void> => {
    const question = {
      title: t('inbox.markAllQuestion'),
      message: t('inbox.markAllHint'),
      confirmLabel: t('inbox.markAll'),
    };
    if (await confirm(question)) await markAll.run();
  };
  const open = (notice: Notice): void => {
    // If this fails, the notice stays unread.
    if (!notice.openedAt) openNotices({ noticeId: notice.id }).catch(() => undefined);
    router.push(placeOf(notice));
  };

  return (
    <Screen
      header="tab"
      title={t('common.inbox')}
      scroll={false}
      pinned={<ActionError action={markAll} />}
      actions={
        unread > 0 && (
          <IconButton
            icon="checkmark-done"
            label={t('inbox.markAll')}
            busy={markAll.busy}
            disabled={!online}
            onPress={askToMarkAll}
          />
        )
      }
    >
      <PagedList
        list={inbox}
        renderItem={(notice) => <NoticeRow notice={notice} onOpen={() => open(notice)} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('inbox.none')}
            message={t('inbox.noneHint')}
          />
        }
      />
    </Screen>
  );
}
