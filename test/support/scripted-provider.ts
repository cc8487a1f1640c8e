import {
  ProviderError,
  type SigningOrder,
  type SigningProgress,
  type SigningProvider,
} from '@giaplai/server/certificates/provider';
import {
  testAuthority,
  type Applicant,
  type TestCertificate,
} from '../../dev/certificates/authority';
import { madeUpIdNumber } from '../../dev/identity/made-up-holder';

export const certificateOf = ({ user }, applicant: Partial<Applicant> = {}) =>
  testAuthority.issue({ name: user.fullName, idNumber: madeUpIdNumber(user.email), ...applicant });

export const providerPassword = 'a password for the provider';

/** Behind the provider interface, with no wire format. A test plays the signer's app by setting `answer`. */
export class ScriptedProvider implements SigningProvider {
  id = 'scripted';
  name = 'Sông Hàn CA';
  accountKind = 'number' as const;
  needsPassword = true;
  confirmSeconds = 120;

  wallet: (TestCertificate & { objection?: string; secrets?: 'pin'[] })[] = [];
  orders: SigningOrder[] = [];
  answer: 'wait' | 'sign' | SigningProgress | ProviderError = 'wait';

  async listCertificates({ password }) {
    if (password !== providerPassword)
      throw new ProviderError('login_refused', 'Sai mật khẩu <b>(122)</b>');
    const certificates = this.wallet.map(
      ({ serial, der, chain, objection = null, secrets = [] }) => ({
        keyId: serial,
        certificate: der,
        chain,
        scheme: 'rsa-pkcs1' as const,
        objection,
        secrets,
      }),
    );
    return { session: 'the signer’s bearer token', certificates };
  }

  start(order: SigningOrder) {
    this.orders.push(order);
    return this.poll(`${order.id} ${order.session}`);
  }

  async poll(transaction: string): Promise<SigningProgress> {
    if (this.answer instanceof ProviderError) throw this.answer;
    if (this.answer === 'wait') return { state: 'waiting', transaction };
    if (this.answer !== 'sign') return this.answer;
    const { keyId, digests } = this.orders.find(({ id }) => transaction.startsWith(id))!;
    const key = this.wallet.find(({ serial }) => serial === keyId)!;
    return { state: 'signed', signatures: digests.map((digest) => key.signDigest(digest)) };
  }
}
