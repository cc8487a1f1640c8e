import { randomInt, randomUUID } from 'node:crypto';
import { passwordSaltBytes, type KeyRecord } from '@giaplai/core/accounts/credentials';
import { accountEndpoints, signInEndpoints } from '@giaplai/core/accounts/endpoints';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { identityEndpoints } from '@giaplai/core/identity/endpoints';
import type { MemoryApi } from './memory-api';

const unverified = { kycStatus: 'none', kycMethod: null, kycVerifiedAt: null } as const;

export function answerAccountCalls(api: MemoryApi) {
  const userAt = (address: string) =>
    [...api.users.values()].find(({ email }) => email === address);
  function beginSession(userId: string, deviceName: string) {
    const token = randomUUID();
    api.sessions.set(token, { userId, deviceName, createdAt: api.now().toISOString() });
    return token;
  }
  function endSession(token: string) {
    api.sessions.delete(token);
    return {};
  }
  function changeKeys(userId: string, changes: Partial<KeyRecord>) {
    api.keys.set(userId, { ...api.keys.get(userId)!, ...changes });
    return {};
  }

  api.on(signInEndpoints.sendCode, ({ email }) => {
    api.mailedCodes.set(email, String(randomInt(100_000, 1_000_000)));
    return {};
  });
  api.on(signInEndpoints.verifyCode, ({ email, code, deviceName }) => {
    refuseUnless(api.mailedCodes.get(email) === code, 'mailed_code_wrong');
    const user = userAt(email);
    if (!user) return { kind: 'new', email, ticket: email };
    const token = beginSession(user.id, deviceName);
    return { ...api.keys.get(user.id)!, kind: 'locked', token, sessionId: token, user };
  });
  api.on(signInEndpoints.signUp, ({ ticket: email, fullName, language, keys, deviceName }) => {
    const id = randomUUID();
    const { publicKey, signingKey } = keys;
    changeKeys(id, keys);
    const profile = {
      id,
      email,
      fullName,
      language,
      phone: null,
      courtName: null,
      createdAt: api.now().toISOString(),
    };
    const user = api.changeUser(id, {
      ...profile,
      ...unverified,
      role: 'party',
      publicKey,
      signingKey,
    });
    return { token: beginSession(id, deviceName), user };
  });
  api.on(signInEndpoints.getSalt, ({ email }) => ({
    passwordSalt:
      api.keys.get(userAt(email)?.id ?? '')?.password.passwordSalt ??
      btoa('0'.repeat(passwordSaltBytes)),
  }));
  api.on(signInEndpoints.signIn, ({ email, signInSecret, deviceName }) => {
    const user = userAt(email);
    const password = user && api.keys.get(user.id)!.password;
    refuseUnless(user && password?.signInSecret === signInSecret, 'credentials_wrong');
    return { ...password, token: beginSession(user.id, deviceName), user };
  });
  api.on(signInEndpoints.unlock, (_, { user }) => user);
  api.on(signInEndpoints.replaceKeys, ({ keys }, { user }) => {
    changeKeys(user.id, keys);
    return api.changeUser(user.id, {
      ...unverified,
      publicKey: keys.publicKey,
      signingKey: keys.signingKey,
    });
  });
  api.on(signInEndpoints.signOut, (_, { token }) => endSession(token));

  api.on(accountEndpoints.get, (_, { user }) => user);
  api.on(accountEndpoints.updateProfile, (profile, { user }) => api.changeUser(user.id, profile));
  api.on(accountEndpoints.setPassword, ({ password, currentSignInSecret }, { user }) => {
    const { signInSecret } = api.keys.get(user.id)!.password;
    refuseUnless(!currentSignInSecret || currentSignInSecret === signInSecret, 'password_wrong');
    return changeKeys(user.id, { password });
  });
  api.on(accountEndpoints.setRecoveryCode, ({ seedUnderRecoveryCode }, { user }) =>
    changeKeys(user.id, { seedUnderRecoveryCode }),
  );
  api.on(accountEndpoints.listSessions, (_, { user, token }) => ({
    items: [...api.sessions]
      .filter(([, { userId }]) => userId === user.id)
      .map(([id, session]) => ({
        ...session,
        id,
        lastSeenAt: session.createdAt,
        isCurrent: id === token,
      })),
  }));
  api.on(accountEndpoints.endSession, ({ sessionId }) => endSession(sessionId));

  api.on(identityEndpoints.standing, (_, { user }) => ({
    ...user,
    session: null,
    booking: null,
    controller: 'Giáp Lai',
    retentionDays: 30,
  }));
}
