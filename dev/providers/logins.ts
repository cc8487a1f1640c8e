/** What every local provider accepts. */
export const partner = {
  id: 'giaplai-dev',
  secret: 'partner secret for development',
  profile: 'dev-profile',
};
export const signerSecrets = { password: 'ky-so-thu-nghiem', pin: '24681357', otp: '975310' };

/** A token only names its account, so that any server of the process can read it. */
export const tokenFor = (account: string): string =>
  `token.${Buffer.from(account).toString('base64url')}`;

export function accountIn(authorization: string | undefined): string | null {
  const [, encoded] = /^Bearer token\.(.+)$/.exec(authorization ?? '') ?? [];
  return encoded ? Buffer.from(encoded, 'base64url').toString() : null;
}
