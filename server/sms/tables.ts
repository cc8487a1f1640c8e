export interface SmsTables {
  smsCodes: { userId: string; purpose: 'phone' | 'signIn'; codeHash: Buffer; expiresAt: string };
}
