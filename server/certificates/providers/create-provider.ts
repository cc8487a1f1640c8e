import type { SigningProvider } from '../provider';
import type { Adapter } from './adapter';
import { cscAdapter } from './csc';
import { decision769Adapter } from './decision-769';
import { hideSecrets } from './hide-secrets';
import { misaAdapter } from './misa';
import type { ProviderSettings } from './settings';
import { viettelAdapter } from './viettel';
import { vnptAdapter } from './vnpt';
import { createWire, type Fetch, type Wire } from './wire';

function adapterFor(settings: ProviderSettings, wire: Wire): Adapter {
  switch (settings.type) {
    case 'vnpt':
      return hideSecrets(vnptAdapter(settings, wire), settings.spPassword);
    case 'decision-769':
    case 'national-gateway':
      return hideSecrets(decision769Adapter(settings, wire), settings.spPassword);
    case 'viettel':
      return hideSecrets(viettelAdapter(settings, wire), settings.clientSecret);
    case 'misa':
      return hideSecrets(misaAdapter(settings, wire), settings.clientKey);
    case 'csc':
      return hideSecrets(cscAdapter(settings, wire), settings.oauth?.clientSecret);
  }
}

export function createProvider(settings: ProviderSettings, send: Fetch = fetch): SigningProvider {
  const { id, name, confirmSeconds } = settings;
  return { id, name, confirmSeconds, ...adapterFor(settings, createWire(settings, send)) };
}
