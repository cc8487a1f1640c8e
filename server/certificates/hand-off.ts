import type { OutputOf } from '@giaplai/core/api/endpoint';
import { handOffEndpoints } from '@giaplai/core/certificates/hand-off';
import { signedHashesOf } from '@giaplai/core/certificates/to-sign';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { instant, MINUTE } from '../clock';
import { refundAttempt, spendAttempt, type RateLimit } from '../http/rate-limit';
import { openRoute, type OpenCall, type Route } from '../http/route';
import { keyedHash, randomToken } from '../secrets';
import type { Services } from '../services';
import { certificateSteps } from './admit';
import { completeRequest } from './complete';
import { demandUsable, examine, nullIfUnreadable, type Signatory } from './examine';
import {
  codesOf,
  findRequest,
  moveRequest,
  signatoryOf,
  stagesUnderWay,
  titleOf,
} from './requests';
import type { RequestRow } from './tables';

type Endpoints = typeof handOffEndpoints;
type TicketCall = { services: Services; input: { ticket: string } };
type Progress = OutputOf<Endpoints['progress']>;

const CHOOSING_MS = 10 * MINUTE;
const wrongCodes: RateLimit = { name: 'hand-off-codes', attempts: 20, windowMs: 15 * MINUTE };

/** A spent code cannot pass as a ticket, because the hash covers which of the two it is. */
export function admissionHashOf(
  { secret }: Services,
  admission: { code: string } | { ticket: string },
): Buffer {
  return keyedHash(secret, 'hand-off', JSON.stringify(admission));
}

async function heldRequest({ services, input: { ticket } }: TicketCall): Promise<RequestRow> {
  const request = await findRequest(services, {
    admissionHash: admissionHashOf(services, { ticket }),
  });
  refuseUnless(request, 'signing_request_over');
  return request;
}

async function chooser(call: TicketCall): Promise<Signatory & { id: string }> {
  const request = await heldRequest(call);
  refuseUnless(request.stage === 'awaiting_certificate', 'signing_request_over');
  await spendAttempt(call.services, certificateSteps, request.userId);
  return { id: request.id, ...(await signatoryOf(call.services, request)) };
}

async function showProgress(call: TicketCall): Promise<Progress> {
  const { stage, statement, act } = await heldRequest(call);
  if (stage !== 'awaiting_signature' || !act) return { stage, toSign: null };
  const { actSha256, pdfDigest } = signedHashesOf(statement, act.signature);
  return { stage, toSign: { actSha256, pdfDigest } };
}

async function open({
  services,
  input: { code },
  address,
}: OpenCall<Endpoints['open']>): Promise<OutputOf<Endpoints['open']>> {
  await spendAttempt(services, wrongCodes, address);
  const found = await findRequest(services, { admissionHash: admissionHashOf(services, { code }) });
  const ticket = randomToken();
  const request =
    found &&
    (await moveRequest(services, found.id, ['awaiting_companion'], {
      stage: 'awaiting_certificate',
      admissionHash: admissionHashOf(services, { ticket }),
      expiresAt: instant(services.clock, CHOOSING_MS),
    }));
  refuseUnless(request, 'hand_off_code_wrong');
  await refundAttempt(services, wrongCodes, address);

  const { user, statement } = await signatoryOf(services, request);
  return {
    ticket,
    title: await titleOf(services, request),
    eventType: statement.subject === 'event' ? statement.terms.type : null,
    signerName: user.fullName,
    bodySha256: statement.bodySha256,
    checkCode: codesOf(services, request.id).checkCode,
    expiresAt: request.expiresAt,
  };
}

async function check(call: OpenCall<Endpoints['check']>): Promise<OutputOf<Endpoints['check']>> {
  const signatory = await chooser(call);
  const found = await Promise.all(
    call.input.certificates.map((offered) =>
      examine(call.services, signatory, offered).catch(nullIfUnreadable),
    ),
  );
  return { certificates: found.map((examination) => examination?.summary ?? null) };
}

async function choose(call: OpenCall<Endpoints['choose']>): Promise<Progress> {
  const { services, input } = call;
  const { certificate, chain, scheme } = input;
  const signatory = await chooser(call);
  const examination = await examine(services, signatory, input);
  demandUsable(examination);
  refuseUnless(
    (scheme === 'ecdsa') === (examination.certificate.key.type === 'ec'),
    'invalid_input',
  );
  await moveRequest(services, signatory.id, ['awaiting_certificate'], {
    stage: 'awaiting_act',
    key: { certificate, chain, scheme, summary: examination.summary },
  });
  return showProgress(call);
}

async function submit(call: OpenCall<Endpoints['submit']>): Promise<Progress> {
  const request = await heldRequest(call);
  const signatures = call.input.signatures.map((text) => Buffer.from(text, 'base64'));
  if (request.stage !== 'signed') await completeRequest(call.services, request, signatures);
  return { stage: 'signed', toSign: null };
}

async function refuse(call: OpenCall<Endpoints['refuse']>): Promise<Progress> {
  await moveRequest(call.services, (await heldRequest(call)).id, stagesUnderWay, {
    stage: 'refused',
  });
  return showProgress(call);
}

export const handOffRoutes: Route[] = [
  openRoute(handOffEndpoints.open, open),
  openRoute(handOffEndpoints.check, check, { onRepeat: 'run' }),
  openRoute(handOffEndpoints.choose, choose),
  openRoute(handOffEndpoints.progress, showProgress, { onRepeat: 'run' }),
  openRoute(handOffEndpoints.submit, submit),
  openRoute(handOffEndpoints.refuse, refuse, { onRepeat: 'run' }),
];
