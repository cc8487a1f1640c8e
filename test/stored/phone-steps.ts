import { openApp, press } from '../screens/support/app';

export const unsentComment = 'Giá cao quá.';

/** Opens the text of a contract, and the comments on its clause. */
export async function readContractOnPhone(api, person, contractId: string) {
  await openApp(api, person, `/contracts/${contractId}/negotiate`);
  await press('Bên A bán cho Bên B 20 tấn cà phê nhân.');
}
