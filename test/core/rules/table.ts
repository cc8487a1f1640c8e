import { createHash } from 'node:crypto';
import { dateInVietnam, laterOf } from '@giaplai/core/calendar';
import { signingConsent } from '@giaplai/core/contracts/acts';
import { currentSigners } from '@giaplai/core/contracts/event-kinds';
import { partyOf, signersOf } from '@giaplai/core/contracts/lookups';
import { currentPin, keysOwedBy, readersOf } from '@giaplai/core/contracts/readers';
import { eventTermsSchema } from '@giaplai/core/contracts/statements';
import { capacitySchema, termsSchema } from '@giaplai/core/contracts/terms';
import { randomId } from '@giaplai/core/crypto/ids';
import { fingerprintOf, toPem } from '@giaplai/core/crypto/public-keys';
import { isRefusal } from '@giaplai/core/errors/refusal';
import { decide } from '@giaplai/core/rules/decide';

const digest = (text) => createHash('sha256').update(text).digest();
const HASH = 'a'.repeat(64);
const actOf = ({ signingKey }, text = '') => ({
  signingKey,
  signature: createHash('sha512').update(text).digest('base64'),
});
const keyFor = (reader, subject) => ({
  ...subject,
  userId: reader.id,
  fingerprint: fingerprintOf(reader),
  encryptedKey: 'A'.repeat(108),
});

export const keysNamed = (name) => ({
  publicKey: toPem('x25519', digest(`x ${name}`)),
  signingKey: toPem('ed25519', digest(`ed ${name}`)),
});

export function person(name, overrides = {}) {
  return {
    id: randomId({ randomBytes: () => digest(name).subarray(0, 16) }),
    email: `${name}@example.test`,
    fullName: name,
    role: 'party',
    kycStatus: 'verified',
    kycMethod: 'ekyc',
    kycVerifiedAt: null,
    courtName: null,
    ...keysNamed(name),
    ...overrides,
  };
}

export function refusalOf(act) {
  try {
    act();
    return null;
  } catch (error) {
    if (isRefusal(error)) return error.code;
    throw error;
  }
}

/** People around one contract, with the rules alone: no sealing, and every signature is believed. */
export class Table {
  state = null;
  now = new Date('2027-03-01T03:00:00Z');
  history = [];
  #draws = 0;

  constructor(people) {
    this.people = people;
  }

  randomBytes = (length) => digest(`draw ${this.#draws++}`).subarray(0, length);
  isAttested = () => true;

  get contract() {
    return this.state.contract;
  }

  get signers() {
    return currentSigners(this.state).map(({ email }) =>
      this.people.find((one) => one.email === email),
    );
  }

  run(actor, command) {
    const { now, randomBytes, isAttested, people } = this;
    const decision = decide(this.state && { ...this.state, people }, command, actor, {
      now,
      randomBytes,
      isAttested,
    });
    this.state = decision.state;
    this.history.push(...decision.announcements);
    return this;
  }

  wait(days) {
    this.now = new Date(this.now.getTime() + days * 86_400_000);
    return this.run(null, { type: 'catchUp' });
  }

  /** The first signer owns it. Sides are A, B, C and so on unless given. */
  send(signers, { sides = 'ABCDE', viewers = [], ...terms } = {}) {
    const parsed = termsSchema.parse({
      title: 'Hợp đồng',
      type: 'sale',
      startDate: '2027-03-01',
      ...terms,
    });
    this.run(signers[0], {
      type: 'saveDraft',
      nonce: HASH,
      saveId: randomId(this),
      replaces: null,
      terms: parsed,
      externalRef: null,
      parties: [],
      sealedContent: '',
      fileIds: [],
    });
    return this.revise(signers[0], {
      signers: signers.map(({ email }, index) => ({ email, side: sides[index] })),
      viewers,
    });
  }

  revise(
    actor,
    {
      signers = currentSigners(this.state),
      viewers = [],
      basedOn = this.contract.currentVersionId,
      ...terms
    } = {},
  ) {
    const subject = { versionId: randomId(this), eventId: null };
    const stays = (reader) =>
      partyOf(this.state, reader.id)?.role !== 'signer' ||
      signers.some(({ email }) => email === reader.email);
    const readers = basedOn ? this.#pinnedReaders().filter(stays) : [actor];
    this.run(actor, {
      type: 'propose',
      basedOn,
      act: actOf(actor, subject.versionId),
      encryptedBodyRef: randomId(this),
      sealedManifest: '',
      fileIds: [],
      statement: {
        ...this.#statement(),
        subject: 'version',
        versionId: subject.versionId,
        versionNumber: this.state.versions.length + 1,
        bodyFormat: 'written',
        basePdfSha256: null,
        terms: termsSchema.parse({ ...this.contract, ...terms }),
        signers: capacitySchema.array().parse(signers),
      },
      newViewers: viewers.map(({ email }) => ({
        capacity: capacitySchema.parse({ email, side: 'A' }),
        admission: actOf(actor, email),
      })),
      pins: basedOn ? [] : [{ userId: actor.id, act: actOf(actor) }],
      keys: readers.map((reader) => keyFor(reader, subject)),
    });
    return partyOf(this.state, actor.id) ? this.share(actor) : this;
  }

  share(actor) {
    const gaps = keysOwedBy({ ...this.state, people: this.people }, actor);
    return this.run(actor, {
      type: 'shareKeys',
      pins: gaps.map(({ reader }) => ({ userId: reader.id, act: actOf(actor) })),
      keys: gaps.flatMap(({ reader, subjects }) =>
        subjects.map((subject) => keyFor(reader, subject)),
      ),
    });
  }

  approve(actor, versionId = this.contract.currentVersionId) {
    return this.run(actor, { type: 'approve', versionId, act: actOf(actor) });
  }

  sign(actor, target = {}) {
    return this.run(actor, {
      type: 'sign',
      versionId: this.contract.currentVersionId,
      eventId: null,
      newEvent: null,
      certificate: null,
      signing: { method: 'electronic', consent: signingConsent, drawingSha256: HASH },
      act: actOf(actor),
      signatureBlobRef: randomId(this),
      ...target,
    });
  }

  agree() {
    for (const signer of this.signers) this.approve(signer);
    return this;
  }

  conclude() {
    for (const signer of this.agree().signers) this.sign(signer);
    return this;
  }

  /** Returns the new event's id. */
  propose(actor, terms, effectiveDate = laterOf(dateInVietnam(this.now), this.contract.startDate)) {
    const subject = { versionId: this.contract.currentVersionId, eventId: randomId(this) };
    const statement = {
      ...this.#statement(),
      ...subject,
      subject: 'event',
      effectiveDate,
      terms: eventTermsSchema.parse(terms),
    };
    const keys = this.#pinnedReaders().map((reader) => keyFor(reader, subject));
    this.sign(actor, { ...subject, newEvent: { statement, reason: '', fileIds: [], keys } });
    return subject.eventId;
  }

  counterSign(actor, eventId) {
    return this.sign(actor, { eventId, versionId: this.event(eventId).statement.versionId });
  }

  agreeOn(terms, effectiveDate) {
    const [proposer, ...others] = this.signers;
    const eventId = this.propose(proposer, terms, effectiveDate);
    for (const signer of others) this.counterSign(signer, eventId);
    return eventId;
  }

  event(id) {
    return this.state.events.find((event) => event.id === id);
  }

  /** Returns the new grant's id. */
  grant(actor, reviewer, days = 180) {
    const grantId = randomId(this);
    this.run(actor, {
      type: 'grantCourtAccess',
      grantId,
      reviewerEmail: reviewer.email,
      caseNumber: '1/2027',
      days,
      act: actOf(actor),
    }).share(actor);
    return grantId;
  }

  approvedBy() {
    return signersOf(this.state)
      .filter((party) => party.approvedVersionId)
      .map((party) => party.inviteEmail);
  }

  #pinnedReaders() {
    const state = { ...this.state, people: this.people };
    return readersOf(state).filter((reader) => currentPin(state, reader));
  }

  #statement() {
    return {
      format: 'giaplai-statement-1',
      contractId: this.contract.id,
      bodySha256: HASH,
      attachmentSha256s: [],
      signers: currentSigners(this.state),
    };
  }
}
