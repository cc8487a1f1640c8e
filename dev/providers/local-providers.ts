import type { SigningProvider } from '@giaplai/server/certificates/provider';
import { createProvider } from '@giaplai/server/certificates/providers/create-provider';
import {
  providerSettings,
  type ProviderSettings,
} from '@giaplai/server/certificates/providers/settings';
import { Hono } from 'hono';
import type { Wallets } from '../certificates/wallets';
import { cscServer } from './csc';
import { decision769Server, gatewayCaName } from './decision-769';
import { partner } from './logins';
import { misaServer } from './misa';
import { viettelServer } from './viettel';
import { vnptServer } from './vnpt';

export function providerServers(wallets: Wallets): Hono {
  return new Hono()
    .route('/vnpt', vnptServer(wallets))
    .route('/viettel', viettelServer(wallets))
    .route('/misa', misaServer(wallets))
    .route('/ca', decision769Server(wallets, 'direct'))
    .route('/gateway', decision769Server(wallets, 'gateway'))
    .route('/app', cscServer(wallets))
    .route('/pin', cscServer(wallets, { typedSecrets: true, pssOnly: true }));
}

/** What an operator would write in SIGNING_PROVIDERS, were `providerServers` at this address. */
export function localProviderSettings(url: string, secret = partner.secret): ProviderSettings[] {
  const sp = { spId: partner.id, spPassword: secret };
  const client = { clientId: partner.id, clientSecret: secret };
  const entries = [
    { type: 'vnpt', name: 'VNPT SmartCA', url: `${url}/vnpt`, ...sp },
    {
      type: 'viettel',
      name: 'Viettel MySign',
      url: `${url}/viettel`,
      ...client,
      profileId: partner.profile,
    },
    {
      type: 'misa',
      name: 'MISA eSign',
      url: `${url}/misa`,
      clientId: partner.id,
      clientKey: secret,
    },
    { type: 'decision-769', name: 'CA 769', url: `${url}/ca`, ...sp, digestEncoding: 'hex' },
    {
      type: 'national-gateway',
      name: 'Cổng eSign',
      url: `${url}/gateway`,
      ...sp,
      caName: gatewayCaName,
    },
    {
      type: 'csc',
      name: 'CSC',
      url: `${url}/app/csc/v2`,
      oauth: { tokenUrl: `${url}/app/oauth2/token`, ...client },
    },
    { type: 'csc', id: 'csc-pin', name: 'CSC PIN + OTP', url: `${url}/pin/csc/v2` },
  ].map((entry) => ({ ...entry, name: `${entry.name} (thử nghiệm)` }));
  return providerSettings.SIGNING_PROVIDERS.parse(JSON.stringify(entries));
}

/** The real adapters, whose HTTP requests are answered in this process. No server is made until one is called. */
export function localProviders(wallets: Wallets): SigningProvider[] {
  let servers: Hono | undefined;
  return localProviderSettings('http://localhost').map((settings) =>
    createProvider(settings, async (url, init) =>
      (servers ??= providerServers(wallets)).request(url, init),
    ),
  );
}
