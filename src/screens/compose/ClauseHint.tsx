import {
  hasElectronicDealing,
  withElectronicDealing,
} from '@giaplai/client/templates/electronic-dealing';
import { isBlank } from '@giaplai/core/body/plain-text';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import type { Desk } from './use-desk';

/** Offers the clause on electronic dealing to a text that lacks it. */
export function ClauseHint({ desk }: { desk: Desk }): ReactNode {
  const { t } = useTranslation();
  const { body } = desk.work;
  const lacksClause = useMemo(
    () =>
      body.format === 'written' && !isBlank(body.document) && !hasElectronicDealing(body.document),
    [body],
  );
  if (body.format === 'pdf' || !lacksClause) return null;
  const add = (): void =>
    desk.replace({ body: { ...body, document: withElectronicDealing(body.document) } });
  return (
    <Banner
      message={t('compose.clauseHint')}
      action={{ label: t('compose.addClause'), onPress: add }}
    />
  );
}
