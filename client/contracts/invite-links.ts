import { acts } from '@giaplai/core/contracts/acts';
import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import { allSubjects } from '@giaplai/core/contracts/lookups';
import type { InviteLink } from '@giaplai/core/contracts/records/access';
import type { ContractState } from '@giaplai/core/contracts/state';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { base64urlnopad } from '@scure/base';
import type { Device } from '../device';
import { attest, keysFromSeed } from '../keys/account-keys';
import { unwrapKey, wrapKey } from '../keys/wrapping';
import { contentKeyOf, manifestPlace, nullIfRefused, wrapFor } from './content-keys';

/** Returns the secret for the link's fragment. It replaces any earlier link for that address. */
export async function createInviteLink(
  device: Device,
  state: ContractState,
  email: string,
): Promise<string> {
  const contractId = state.contract.id;
  const seed = device.crypto.randomBytes(32);
  const { publicKey, signingKey } = keysFromSeed(seed);
  const keys: InviteLink['keys'] = [];
  for (const subject of allSubjects(state)) {
    const contentKey = await contentKeyOf(device, state, subject).catch(nullIfRefused);
    if (contentKey)
      keys.push({
        ...subject,
        encryptedKey: await wrapKey(contentKey, publicKey, manifestPlace(contractId, subject)),
      });
  }
  const act = attest(device.keys, acts.link(contractId, { email, signingKey }));
  await device.api.call(commandEndpoints.createLink, { contractId, email, signingKey, keys, act });
  return base64urlnopad.encode(seed);
}

export async function redeemInviteLink(
  { api, keys, user }: Device,
  state: ContractState,
  secret: string,
): Promise<ContractState> {
  const contractId = state.contract.id;
  refuseUnless(/^[\w-]{42}[AEIMQUYcgkosw048]$/.test(secret), 'link_invalid');
  const linkKeys = keysFromSeed(base64urlnopad.decode(secret));
  const link = state.links.find(({ signingKey }) => signingKey === linkKeys.signingKey);
  refuseUnless(link && link.keys.length > 0, 'link_invalid');

  const own = {
    ...user,
    publicKey: keys.publicKey,
    signingKey: keys.signingKey,
    isReviewer: false,
  };
  const rewrapped = await Promise.all(
    link.keys.map(async (wrap) => {
      const contentKey = await unwrapKey(
        wrap.encryptedKey,
        linkKeys,
        manifestPlace(contractId, wrap),
      );
      return wrapFor([own], contractId, wrap, contentKey);
    }),
  );
  return api.call(commandEndpoints.redeemLink, {
    contractId,
    act: attest(linkKeys, acts.pin(contractId, own)),
    keys: rewrapped.flat(),
  });
}
