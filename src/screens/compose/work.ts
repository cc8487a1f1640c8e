import type { Body, ContractContent } from '@giaplai/client/contracts/content';
import { mergeContent, type Merged } from '@giaplai/client/contracts/merge-content';
import { adoptIds } from '@giaplai/client/redline/adopt-ids';
import {
  inviteeSchema,
  termFields,
  termsSchema,
  type Invitee,
  type Terms,
} from '@giaplai/core/contracts/terms';
import { isSameJson } from '@giaplai/core/crypto/canonical';
import type { Language } from '@giaplai/core/language';
import { formatMoney, moneySchema } from '@giaplai/core/text/money';
import { z } from 'zod';
import { blankAsNull } from './blank-as-null';

/** The terms as the form holds them. */
export const typedTermsSchema = z
  .object({ ...termFields, number: blankAsNull(termFields.number), valueVnd: moneySchema })
  .pipe(termsSchema as z.ZodType<Terms, Terms>);
export type TypedTerms = z.input<typeof typedTermsSchema>;

export interface Content extends ContractContent {
  terms: Terms;
  parties: Invitee[];
}
type TypedContent = Omit<Content, 'terms'> & { terms: TypedTerms };

/** A draft's save or a version. The id is null before a draft's first save. */
export interface Base {
  id: string | null;
  content: Content;
}

/** A draft or a revision in the making. */
export interface Work extends TypedContent {
  contractId: string;
  nonce: string;
  base: Base;
  /** A save that got no answer. It is repeated first, in case it did arrive. */
  unanswered?: Content;
  /** What the last merge leaves for the user to look at. */
  merge?: Omit<Merged<unknown>, 'content'>;
}

export function baseOf(
  id: string | null,
  { terms, parties, body, attachments }: ContractContent,
): Base {
  return {
    id,
    content: {
      terms: termsSchema.parse(terms),
      parties: inviteeSchema.array().parse(parties),
      body,
      attachments,
    },
  };
}

function typed(content: Content, language: Language): TypedContent {
  const { number, valueVnd } = content.terms;
  return {
    ...content,
    terms: {
      ...content.terms,
      number: number ?? '',
      valueVnd: valueVnd === null ? '' : formatMoney(valueVnd, language),
    },
  };
}

export function workOn(
  { contractId, nonce }: Pick<Work, 'contractId' | 'nonce'>,
  base: Base,
  language: Language,
): Work {
  return { contractId, nonce, base, ...typed(base.content, language) };
}

/** Null while the form holds something invalid. */
export function contentOf({ terms, parties, body, attachments }: Work): Content | null {
  const parsed = typedTermsSchema.safeParse(terms);
  return parsed.success ? { terms: parsed.data, parties, body, attachments } : null;
}

export const isUnchanged = (work: Work): boolean => isSameJson(contentOf(work), work.base.content);

/** A clause that was cut and pasted gets its id back, and with it its comments. */
export function withClausesTraced({ body, base }: Work): Body {
  const before = base.content.body;
  if (body.format === 'pdf' || before.format === 'pdf') return body;
  // Counted and not random, so that a second try sends the very same revision.
  let count = 0;
  return {
    ...body,
    document: adoptIds(before.document, body.document, () => `${base.id?.slice(0, 8)}-${++count}`),
  };
}

/** Carries the user's changes over to a newer save or version. */
export function rebased(work: Work, base: Base, language: Language, newId: () => string): Work {
  const mine = contentOf(work);
  const { content, ...merge } = mergeContent<TypedContent>(
    {
      base: typed(work.base.content, language),
      mine: mine ? typed(mine, language) : work,
      theirs: typed(base.content, language),
    },
    newId,
  );
  return {
    ...work,
    ...content,
    base,
    unanswered: undefined,
    merge: isUnchanged(work) ? undefined : merge,
  };
}
