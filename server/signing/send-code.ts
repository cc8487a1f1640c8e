import type { OutputOf } from '@giaplai/core/api/endpoint';
import { Refusal } from '@giaplai/core/errors/refusal';
import type { signingEndpoints } from '@giaplai/core/signing/endpoints';
import { refundAttempt, spendAttempt } from '../http/rate-limit';
import type { Call } from '../http/route';
import { sendLetter } from '../mail/send';
import { smsLineTo } from '../sms/sms-line';
import { codeLetter } from './code-letter';
import { storeCode, unusedCodes } from './codes';
import { readToSign } from './signable';

type SendCode = typeof signingEndpoints.sendCode;

export async function sendSigningCode({
  services,
  user,
  input: { contractId, statement, channel },
}: Call<SendCode>): Promise<OutputOf<SendCode>> {
  const state = await readToSign({ services, user }, { contractId, statement });
  const sms = channel === 'sms' ? smsLineTo(services, user) : null;
  await spendAttempt(services, unusedCodes, user.id);

  const code = services.codes.signingCode();
  try {
    if (sms) await sms.sendCode('signing', code);
    else await sendLetter(services, codeLetter(user, state.contract.title, statement, code));
  } catch (err) {
    services.log.warn({ err }, 'signing code not sent');
    await refundAttempt(services, unusedCodes, user.id);
    throw new Refusal('code_not_sent');
  }
  // Stored only now, so that a resend that fails leaves the earlier code working.
  const expiresAt = await storeCode(services, { userId: user.id, statement, code });
  return { sentTo: sms?.number ?? user.email, expiresAt };
}
