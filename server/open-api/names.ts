import { keyRecordSchema, passwordRecordSchema } from '@giaplai/core/accounts/credentials';
import { lockedSessionSchema } from '@giaplai/core/accounts/endpoints';
import { personSchema, userSchema } from '@giaplai/core/accounts/user';
import { signingRequestSchema } from '@giaplai/core/certificates/endpoints';
import { certificateSummarySchema } from '@giaplai/core/certificates/summary';
import { signingSchema } from '@giaplai/core/contracts/acts';
import * as happenings from '@giaplai/core/contracts/happenings';
import * as access from '@giaplai/core/contracts/records/access';
import { chainAnchorSchema, inclusionSchema } from '@giaplai/core/contracts/records/anchor';
import * as contract from '@giaplai/core/contracts/records/contract';
import { contractEventSchema } from '@giaplai/core/contracts/records/event';
import * as negotiation from '@giaplai/core/contracts/records/negotiation';
import { signatureSchema } from '@giaplai/core/contracts/records/signature';
import { contractStateSchema } from '@giaplai/core/contracts/state';
import * as statements from '@giaplai/core/contracts/statements';
import { contractSummarySchema } from '@giaplai/core/contracts/summary';
import * as terms from '@giaplai/core/contracts/terms';
import { attestationSchema } from '@giaplai/core/crypto/attestation';
import { publicKeysSchema } from '@giaplai/core/crypto/public-keys';
import * as fields from '@giaplai/core/fields';
import { kycSessionSchema } from '@giaplai/core/identity/session';
import { noticeSchema } from '@giaplai/core/notices/notice';
import { organisationSchema } from '@giaplai/core/organisations/organisation';
import { webhookSchema } from '@giaplai/core/webhooks/endpoints';
import { webhookPayloadSchema } from '@giaplai/core/webhooks/payload';
import type { z } from 'zod';

/** The same in a request and in an answer. */
export const namedValues: Record<string, z.ZodType> = {
  Id: fields.idSchema,
  Hash: fields.hashSchema,
  Instant: fields.instantSchema,
  CalendarDate: fields.dateSchema,
  Email: fields.emailSchema,
  PublicKey: publicKeysSchema.shape.publicKey,
  SigningKey: publicKeysSchema.shape.signingKey,
  EncryptedKey: access.encryptedKeySchema,
  Status: contract.statusSchema,
  EventType: statements.eventTypeSchema,
  HappeningKind: happenings.happeningKindSchema,
};

/** A request may leave out what has a default, so there each of these names ends in `Input`. */
export const namedRecords: Record<string, z.ZodType> = {
  User: userSchema,
  Person: personSchema,
  LockedSession: lockedSessionSchema,
  KeyRecord: keyRecordSchema,
  PasswordRecord: passwordRecordSchema,
  KycSession: kycSessionSchema,
  Organisation: organisationSchema,
  Webhook: webhookSchema,
  WebhookPayload: webhookPayloadSchema,
  ContractState: contractStateSchema,
  ContractSummary: contractSummarySchema,
  Contract: contract.contractSchema,
  Draft: contract.draftSchema,
  Party: contract.partySchema,
  Version: negotiation.versionSchema,
  Approval: negotiation.approvalSchema,
  Comment: negotiation.commentSchema,
  Signature: signatureSchema,
  Signing: signingSchema,
  SigningRequest: signingRequestSchema,
  CertificateSummary: certificateSummarySchema,
  ContractEvent: contractEventSchema,
  ChainAnchor: chainAnchorSchema,
  Inclusion: inclusionSchema,
  CourtGrant: access.courtGrantSchema,
  Pin: access.pinSchema,
  WrappedKey: access.wrappedKeySchema,
  InviteLink: access.inviteLinkSchema,
  Attestation: attestationSchema,
  VersionStatement: statements.versionStatementSchema,
  EventStatement: statements.eventStatementSchema,
  EventTerms: statements.eventTermsSchema,
  Terms: terms.termsSchema,
  Capacity: terms.capacitySchema,
  Authority: terms.authoritySchema,
  Invitee: terms.inviteeSchema,
  HistoryEntry: happenings.historyEntrySchema,
  HappeningDetail: happenings.happeningDetailSchema,
  Notice: noticeSchema,
};
