import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { useFormat } from '@/hooks/use-format';
import type { Article } from '@/lang/info/article';
import { privacyNotice } from '@/lang/info/privacy-notice';
import { termsOfUse } from '@/lang/info/terms-of-use';
import { OperatorGroup } from './OperatorGroup';
import { Passages } from './Passages';

function LegalScreen({
  title,
  revisedOn,
  article,
}: {
  title: string;
  revisedOn: string;
  article: Article;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Screen title={title} subtitle={t('info.revised', { date: format.date(revisedOn) })}>
      <OperatorGroup />
      <Passages article={article} numbered />
    </Screen>
  );
}

export function TermsOfUseScreen(): ReactNode {
  const { t } = useTranslation();
  return <LegalScreen title={t('common.termsOfUse')} revisedOn="2027-01-08" article={termsOfUse} />;
}

export function PrivacyNoticeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <LegalScreen title={t('common.privacyNotice')} revisedOn="2027-01-08" article={privacyNotice} />
  );
}
