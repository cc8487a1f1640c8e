import type { NewKeysSession } from '@giaplai/client/accounts/session';
import { sendCode, verifyCode } from '@giaplai/client/accounts/sign-in';
import { signUp } from '@giaplai/client/accounts/sign-up';
import type { Api, CallOptions } from '@giaplai/client/api/api';
import type { Device } from '@giaplai/client/device';
import { keysFromSeed } from '@giaplai/client/keys/account-keys';
import type { KeyRecord } from '@giaplai/core/accounts/credentials';
import type { ProvedAddress } from '@giaplai/core/accounts/endpoints';
import { personSchema, type User } from '@giaplai/core/accounts/user';
import type { Endpoint, InputOf, OutputOf, ParsedInputOf } from '@giaplai/core/api/endpoint';
import type { Command } from '@giaplai/core/contracts/commands';
import type { ContractState } from '@giaplai/core/contracts/state';
import { isAttested } from '@giaplai/core/crypto/attestation';
import type { Primitives } from '@giaplai/core/crypto/primitives';
import { parseOrRefuse, refuseUnless } from '@giaplai/core/errors/refusal';
import type { Notice } from '@giaplai/core/notices/notice';
import { withNames } from '@giaplai/core/notices/wording';
import type { Organisation } from '@giaplai/core/organisations/organisation';
import type { Announcement } from '@giaplai/core/rules/change';
import { decide } from '@giaplai/core/rules/decide';
import { nodePrimitives } from '../../../dev/node-primitives';
import { answerAccountCalls } from './memory-accounts';
import { answerContractCalls } from './memory-contracts';
import { answerNoticeCalls } from './memory-notices';
import { answerOrganisationCalls, organisationsOf } from './memory-organisations';
import { phone } from './phone';

export type TestPerson = Device & NewKeysSession & { password: string };

type Answer<E extends Endpoint> = (
  input: ParsedInputOf<E>,
  caller: CallOptions & { user: User; token: string },
) => OutputOf<E> | Promise<OutputOf<E>>;

/** The server's part in screen tests: maps, and core's rules. A test adds other calls with `on`. */
export class MemoryApi implements Api {
  readonly users = new Map<string, User>();
  readonly keys = new Map<string, KeyRecord>();
  /** By token. */
  readonly sessions = new Map<string, { userId: string; deviceName: string; createdAt: string }>();
  /** The last sign-in code sent to each address. */
  readonly mailedCodes = new Map<string, string>();
  readonly contracts = new Map<string, ContractState>();
  readonly organisations: Organisation[] = [];
  /** Newest first. */
  readonly history: (Omit<Notice, 'openedAt'> & Announcement)[] = [];
  /** The id of each contract or user that has changed, in order. */
  readonly changes: string[] = [];
  readonly waiting: (() => void)[] = [];
  readonly crypto: Primitives = {
    ...nodePrimitives,
    scrypt: (secret, salt, cost, length) =>
      nodePrimitives.scrypt(secret, salt, { ...cost, N: 16 }, length),
  };
  now = () => new Date();
  private readonly answers = new Map<string, Answer<Endpoint>>();

  constructor() {
    answerAccountCalls(this);
    answerContractCalls(this);
    answerNoticeCalls(this);
    answerOrganisationCalls(this);
  }

  /** Sets how a call is answered, and returns the way to put the earlier answer back. */
  on<E extends Endpoint>({ name }: E, answer: Answer<E>): () => void {
    const earlier = this.answers.get(name)!;
    this.answers.set(name, answer as Answer<Endpoint>);
    return () => this.answers.set(name, earlier);
  }

  withToken(token: string): Api {
    return {
      call: (endpoint, input, options) => this.call(endpoint, input, options, token),
      withToken: (next) => this.withToken(next),
    };
  }

  async call<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    options?: CallOptions,
    token = '',
  ): Promise<OutputOf<E>> {
    refuseUnless(phone.online, 'unreachable');
    const answer = this.answers.get(endpoint.name);
    if (!answer) throw new Error(`Nothing answers ${endpoint.name}: add it with api.on()`);
    const user = this.users.get(this.sessions.get(token)?.userId ?? '')!;
    refuseUnless(endpoint.access === 'public' || user, 'unauthenticated');
    refuseUnless(
      typeof endpoint.access === 'string' || endpoint.access.includes(user.role),
      'forbidden',
    );
    const output = await answer(parseOrRefuse(endpoint.input, input), { ...options, user, token });
    return endpoint.output.parse(output) as OutputOf<E>;
  }

  /** A verified party, unless the sketch says otherwise. It is a `Device` too. */
  async signUp(sketch: Partial<User> = {}): Promise<TestPerson> {
    const { email = `person${this.users.size + 1}@example.test`, fullName = 'Nguyễn Văn An' } =
      sketch;
    const visitor = { api: this, crypto: this.crypto, deviceName: 'First phone' };
    const password = 'giap lai demo';
    await sendCode(visitor, email);
    const proved = await verifyCode(visitor, { email, code: this.mailedCodes.get(email)! });
    const session = await signUp(visitor, proved as ProvedAddress, {
      fullName,
      password,
      language: 'en',
    });
    const verified = {
      kycStatus: 'verified',
      kycMethod: 'ekyc',
      kycVerifiedAt: session.user.createdAt,
    } as const;
    const user = this.changeUser(session.user.id, {
      ...(!sketch.kycStatus && verified),
      ...sketch,
    });
    const api = this.withToken(session.token);
    return {
      ...session,
      user,
      password,
      api,
      crypto: this.crypto,
      keys: keysFromSeed(session.seed),
      knownKeys: new Map(),
      basePdfs: {
        make: async () => new TextEncoder().encode('%PDF-base'),
        check: async () => undefined,
      },
    };
  }

  changeUser(id: string, changes: Partial<User>): User {
    const user = { ...this.users.get(id)!, ...changes };
    this.users.set(id, user);
    this.changed(id);
    for (const contractId of this.contracts.keys()) this.apply(contractId, { type: 'catchUp' });
    return user;
  }

  /** Without an actor, it is the server's own command, such as `confirmAnchor`. */
  apply(contractId: string, command: Command, user: User | null = null): ContractState {
    const actor = user && { ...user, organisations: organisationsOf(this, user) };
    const stored = this.contracts.get(contractId);
    const before = stored
      ? { ...stored, people: [...this.users.values()].map((user) => personSchema.parse(user)) }
      : null;
    const { state, announcements } = decide(before, command, actor, {
      now: this.now(),
      randomBytes: this.crypto.randomBytes,
      isAttested,
    });
    this.contracts.set(contractId, state);
    for (const announcement of announcements) {
      this.history.unshift({
        ...withNames(state, announcement),
        id: crypto.randomUUID(),
        contractId,
        contractTitle: state.contract.title,
      });
    }
    if (state !== before) this.changed(contractId);
    return state;
  }

  private changed(id: string) {
    this.changes.push(id);
    this.waiting.splice(0).forEach((wake) => wake());
  }
}
