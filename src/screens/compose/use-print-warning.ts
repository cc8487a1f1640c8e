import { unprintableIn } from '@giaplai/client/export/layout/glyphs';
import { plainText } from '@giaplai/core/body/plain-text';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/contexts/ConfirmContext';
import type { Content } from './work';

const [examplesShown, exampleLength] = [5, 20];

/** What the app typesets: a written body, and the signers' details on the signature page. */
function typesetText({ body, parties }: Content): string {
  const signers = parties
    .filter(({ role }) => role === 'signer')
    .flatMap(({ side, organisation, name, jobTitle, authority }) => [
      side,
      organisation,
      name,
      jobTitle,
      authority?.basis === 'power_of_attorney' ? authority.reference : '',
    ]);
  return [body.format === 'written' ? plainText(body.document) : '', ...signers].join('\n');
}

/** Asks before sending text that the signed PDF cannot print. Resolves to whether to go on. */
export function usePrintWarning(): (content: Content) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async (content) => {
    const lost = unprintableIn(typesetText(content));
    if (lost.length === 0) return true;
    const examples = [...new Set(lost)]
      .slice(0, examplesShown)
      .map((text) => [...text].slice(0, exampleLength).join(''))
      .join(', ');
    return confirm({
      title: t('compose.unprintableTitle'),
      message: t('compose.unprintableMessage', { number: lost.length, examples }),
      confirmLabel: t('compose.sendAnyway'),
    });
  };
}
