import { bodyOf, heading, paragraph, text } from '@giaplai/core/body/builders';
import type { BodyDocument } from '@giaplai/core/body/schema';
import type { InviteeInput, TermsInput } from '@giaplai/core/contracts/terms';
import type { Language } from '@giaplai/core/language';
import { amountInWords } from '@giaplai/core/text/amount-in-words';
import { formalDate } from '@giaplai/core/text/dates';
import { fillIn } from '@giaplai/core/text/fill-in';
import { formatMoney } from '@giaplai/core/text/money';
import { blank, blocksOf } from './outline';
import { partyDetails } from './party-details';
import { common } from './texts/common';
import { lease } from './texts/lease';
import { nda } from './texts/nda';
import { sale } from './texts/sale';
import { service } from './texts/service';

const templates = { sale, service, lease, nda };

/** Each is also a contract type. */
export type TemplateId = keyof typeof templates;
export const templateIds = Object.keys(templates) as TemplateId[];

export interface TemplateFacts {
  terms: Partial<TermsInput>;
  parties: InviteeInput[];
}

export function templateTitle(id: TemplateId, language: Language): string {
  return templates[id][language].title;
}

const fill: typeof fillIn = (pattern, values) => fillIn(pattern, values, blank);

export function fillTemplate(
  id: TemplateId,
  language: Language,
  { terms, parties }: TemplateFacts,
): BodyDocument {
  const { title, roles, outline } = templates[id][language];
  const wording = common[language];
  const { valueVnd = null, startDate, endDate, number } = terms;
  const end = endDate && formalDate(endDate, language);
  const articles = fill(outline + wording.remedies + wording.electronicDealing + wording.effect, {
    value: fill(wording.amount, {
      figure: valueVnd !== null && formatMoney(valueVnd, language),
      words: valueVnd !== null && amountInWords(valueVnd, language),
    }),
    start: startDate && formalDate(startDate, language),
    end,
    until: end ? `${wording.until} ${end}` : wording.untilPerformed,
  });
  const centred = { textAlign: 'center' } as const;
  return bodyOf(
    [
      paragraph([text(wording.nation, 'bold')], centred),
      paragraph([text(wording.motto, 'bold', 'underline')], centred),
      heading(1, title.toUpperCase(), centred),
      ...(number ? [paragraph(`${wording.number}: ${number}`, centred)] : []),
      ...wording.grounds.map((ground) => paragraph([text(ground, 'italic')])),
      wording.between,
      ...partyDetails(parties, roles, language),
      wording.agree,
      ...blocksOf(articles),
    ],
    language,
  );
}
