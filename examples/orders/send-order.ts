import { draftRefOf, saveDraft } from '@giaplai/client/contracts/drafts';
import { proposeVersion } from '@giaplai/client/contracts/propose';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import type { Device } from '@giaplai/client/device';
import { contractIdFor } from '@giaplai/core/contracts/acts';
import { contractEndpoints } from '@giaplai/core/contracts/endpoints';
import { canonicalHash } from '@giaplai/core/crypto/canonical';
import { isRefusal } from '@giaplai/core/errors/refusal';
import type { Organisation } from '@giaplai/core/organisations/organisation';
import { hex } from '@scure/base';
import { contractFor, type Seller } from './contract-for';
import type { Order } from './read-orders';

/** Safe to run again, after a crash or side by side: one order makes one contract. */
export async function sendOrder(
  device: Device,
  organisation: Organisation,
  seller: Seller,
  order: Order,
): Promise<'sent' | 'sent earlier'> {
  const { api, keys, user } = device;
  const externalRef = order.number;
  const { items } = await api.call(contractEndpoints.list, { externalRef });
  if (items.some(({ status }) => status !== 'draft')) return 'sent earlier';

  // The id follows from the order, so two runs that both get this far write to the same contract.
  const nonce = canonicalHash({ secret: hex.encode(keys.personalKey), externalRef });
  const contractId = contractIdFor(keys.signingKey, nonce);
  const draft =
    items.length > 0
      ? draftRefOf(await fetchContract(device, contractId))
      : { contractId, nonce, saveId: null };
  const content = contractFor(order, seller, {
    email: user.email,
    organisation: organisation.name,
    taxCode: organisation.taxCode,
  });
  try {
    await saveDraft(device, draft, content, externalRef);
    await proposeVersion(device, { contractId, basedOn: null, content, organisation });
    return 'sent';
  } catch (error) {
    if (isRefusal(error, 'stale_draft', 'stale_version')) return 'sent earlier';
    throw error;
  }
}
