import type { Body } from '@giaplai/client/contracts/content';
import type { DraftRef } from '@giaplai/client/contracts/drafts';
import type { User } from '@giaplai/core/accounts/user';
import { bodyOf } from '@giaplai/core/body/builders';
import { dateInVietnam } from '@giaplai/core/calendar';
import { inviteeSchema, termFields } from '@giaplai/core/contracts/terms';
import type { Language } from '@giaplai/core/language';
import { z } from 'zod';
import { workOn, type Work } from './work';

export const blankBody = (language: Language): Body => ({
  format: 'written',
  document: bodyOf([], language),
  images: [],
});

export function newWork(draft: DraftRef, { email, fullName }: User, language: Language): Work {
  const terms = z
    .object({ ...termFields, title: z.string() })
    .parse({ title: '', type: 'other', startDate: dateInVietnam(new Date()) });
  const owner = inviteeSchema.parse({ email, name: fullName, side: 'A', role: 'signer' });
  return workOn(
    draft,
    { id: null, content: { terms, parties: [owner], body: blankBody(language), attachments: [] } },
    language,
  );
}
