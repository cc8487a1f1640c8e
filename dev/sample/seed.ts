import { postComment } from '@giaplai/client/contracts/comments';
import { grantCourtAccess } from '@giaplai/client/contracts/court';
import type { Device } from '@giaplai/client/device';
import { exportPdf } from '@giaplai/client/export/pdf';
import type { PlainFile } from '@giaplai/client/files/stored-file';
import { createOrganisation } from '@giaplai/client/organisations/organisations';
import { actForOrganisation } from '@giaplai/client/organisations/stewards';
import { bodyOf, heading } from '@giaplai/core/body/builders';
import type { BodyDocument } from '@giaplai/core/body/schema';
import { currentVersion } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import { addCourt } from '@giaplai/server/court/courts';
import { nodeResources } from '../documents/resources';
import { signUpPerson, type TestPerson } from '../people';
import type { DevServer } from '../start-server';
import { cast, sampleCourt } from './cast';
import { signWithCertificate } from './certificate-steps';
import { deals, inDays, sketchOf, type Deal } from './deals';
import { haggle } from './haggle';
import { sampleCompany } from './organisation-steps';
import { agreeContract, concludeContract, draftContract, recordEvent, sendContract } from './steps';

export const testLogins = Object.values(cast);

export interface Sample {
  people: Record<keyof typeof cast, TestPerson>;
  contracts: Record<keyof typeof deals, ContractState>;
}

async function asPdf(title: string, document: BodyDocument): Promise<PlainFile> {
  const bytes = await exportPdf({ document, images: {} }, title, nodeResources());
  return { name: `${title}.pdf`, mediaType: 'application/pdf', bytes };
}

/** Fills an empty development database, through the real client. */
export async function seed(server: DevServer): Promise<Sample> {
  await addCourt(server.services, sampleCourt);
  const signedUp = Object.entries(cast).map(async ([who, login]) => [
    who,
    await signUpPerson(server, { language: 'vi', ...login }),
  ]);
  const people: Sample['people'] = Object.fromEntries(await Promise.all(signedUp));
  const { an, binh, duc, cuong, court } = people;

  const signersOf = ({ between }: Deal): [Device, Device] => [
    people[between[0]],
    people[between[1]],
  ];
  const conclude = (deal: Deal, attachments?: PlainFile[]): Promise<ContractState> =>
    concludeContract(signersOf(deal), { ...sketchOf(deal), attachments });
  const concludeThen = async (
    deal: Deal,
    form: Parameters<typeof recordEvent>[2],
    attachments?: PlainFile[],
  ): Promise<ContractState> =>
    recordEvent(signersOf(deal), await conclude(deal, attachments), form);

  async function dispute(): Promise<ContractState> {
    const state = await recordEvent([an], await conclude(deals.disputed), {
      terms: { type: 'breach_claim' },
      reason:
        'Mái kho dột làm ướt 6,2 tấn cà phê nhân, dù chúng tôi đã hai lần đề nghị sửa chữa. Đề nghị Bên A bồi thường 744.000.000 đồng.',
    });
    await postComment(duc, state, {
      versionId: currentVersion(state).id,
      eventId: state.events.at(-1)?.id,
      text: 'Thiệt hại xảy ra trong bão, là sự kiện bất khả kháng. Chúng tôi đề nghị giám định độc lập.',
    });
    return grantCourtAccess(an, state.contract.id, {
      reviewerEmail: court.user.email,
      caseNumber: `41/${inDays(0).slice(0, 4)}/TLST-KDTM`,
    });
  }

  const standard = bodyOf([
    heading(1, 'TIÊU CHUẨN CHẤT LƯỢNG'),
    'Độ ẩm không quá 12,5%. Tạp chất không quá 0,1%. Hạt đen, vỡ không quá 2%.',
  ]);
  const carriage = sketchOf(deals.agreed);
  const contracts = {
    termEnded: await conclude(deals.termEnded),
    cancelled: await concludeThen(deals.cancelled, {
      terms: { type: 'cancellation' },
      reason: 'Hai bên chưa giao hàng, chưa thanh toán và thống nhất không thực hiện lô hàng này.',
    }),
    terminated: await concludeThen(deals.terminated, {
      terms: { type: 'termination' },
      reason: 'Bên B đã mua xe nâng riêng. Hai bên đã đối chiếu xong công nợ.',
    }),
    suspended: await concludeThen(deals.suspended, {
      terms: { type: 'suspension' },
      reason: 'Bên B không có hàng xuất khẩu cho đến vụ thu hoạch tới.',
    }),
    disputed: await dispute(),
    inForce: await concludeThen(
      deals.inForce,
      {
        terms: { type: 'appendix', newValueVnd: 1_500_000_000 },
        reason:
          'Sửa Điều 1 và Điều 2: tăng số lượng lên 7.500 kg, giữ nguyên đơn giá. Các điều khoản khác không thay đổi.',
      },
      [await asPdf('Tiêu chuẩn chất lượng', standard)],
    ),
    signing: await signWithCertificate(
      binh,
      await agreeContract([binh, an], sketchOf(deals.signing)),
    ),
    agreed: await agreeContract([duc, an], {
      ...carriage,
      pdf: await asPdf('Hợp đồng vận chuyển', carriage.document),
    }),
    draft: await draftContract([an], sketchOf(deals.draft)),
    invited: await sendContract([an, cuong], sketchOf(deals.invited)),
    negotiating: await haggle(an, binh),
  };
  const organisation = await createOrganisation(an, sampleCompany);
  for (const name of Object.keys(contracts) as (keyof typeof contracts)[]) {
    if (name !== 'draft')
      contracts[name] = await actForOrganisation(an, contracts[name].contract.id, organisation);
  }
  return { people, contracts };
}
