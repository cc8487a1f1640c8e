import { privacyEndpoints } from '@giaplai/core/privacy/endpoints';
import { stretchCurrentPassword } from '../accounts/password';
import type { Session, Visitor } from '../accounts/session';

export async function closeAccount(
  visitor: Visitor,
  { token, user }: Session,
  password: string,
): Promise<void> {
  const { signInSecret } = await stretchCurrentPassword(visitor, user.email, password);
  await visitor.api.withToken(token).call(privacyEndpoints.close, { signInSecret });
}
