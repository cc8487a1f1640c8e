import type { User } from '@giaplai/core/accounts/user';
import ical, { ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import type { Locked } from '../identity/sessions';
import { queueLetter } from '../mail/send';
import type { SlotRow } from './slots';

type News = 'booked' | 'cancelled';

const wording = {
  vi: {
    title: 'Giáp Lai: cuộc gọi xác minh danh tính',
    booked: 'Lịch xác minh qua video',
    cancelled: 'Lịch xác minh qua video đã bị hủy',
    zone: 'giờ Việt Nam, UTC+7',
    advice: {
      booked:
        'Hãy chuẩn bị bản gốc thẻ căn cước hoặc hộ chiếu. Bạn có thể vào cuộc gọi từ 10 phút trước giờ hẹn, và đổi hoặc hủy lịch trong ứng dụng.',
      cancelled: 'Bạn có thể đặt một lịch khác trong ứng dụng.',
    },
    applicant: 'Người cần xác minh',
    open: 'Mở Giáp Lai',
  },
  en: {
    title: 'Giáp Lai: identity verification call',
    booked: 'Video KYC call booked',
    cancelled: 'Video KYC call cancelled',
    zone: 'Vietnam time, UTC+7',
    advice: {
      booked:
        'Have your original ID card or passport at hand. You can join from 10 minutes before, and move or cancel the call in the app.',
      cancelled: 'You can book another time in the app.',
    },
    applicant: 'Person to verify',
    open: 'Open Giáp Lai',
  },
};

const inVietnam = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'short',
  timeStyle: 'short',
  timeZone: 'Asia/Ho_Chi_Minh',
});

interface Telling {
  to: Pick<User, 'email' | 'language'>;
  body: string;
  path: string;
}

function tell(
  { services, trx, session }: Locked,
  slot: SlotRow,
  news: News,
  { to, body, path }: Telling,
): Promise<void> {
  const words = wording[to.language];
  const url = services.publicUrl + path;
  const isOn = news === 'booked';
  const calendar = ical({
    prodId: '//Giap Lai//Video KYC//EN',
    method: ICalCalendarMethod.PUBLISH,
  });
  calendar.createEvent({
    id: session.id,
    sequence: 2 * slot.revision + (isOn ? 0 : 1),
    status: isOn ? ICalEventStatus.CONFIRMED : ICalEventStatus.CANCELLED,
    stamp: services.clock.now(),
    start: new Date(slot.startsAt),
    end: new Date(slot.endsAt),
    summary: words.title,
    description: url,
    url,
  });
  return queueLetter(trx, {
    to: to.email,
    language: to.language,
    subject: `${words[news]}: ${inVietnam.format(new Date(slot.startsAt))} (${words.zone})`,
    paragraphs: [body],
    action: { label: words.open, url },
    attachments: [
      {
        filename: 'video-kyc.ics',
        contentType: 'text/calendar; charset=utf-8; method=PUBLISH',
        content: calendar.toString(),
      },
    ],
  });
}

export function tellApplicant(locked: Locked, slot: SlotRow, news: News): Promise<void> {
  const to = locked.user;
  return tell(locked, slot, news, {
    to,
    body: wording[to.language].advice[news],
    path: '/identity/video',
  });
}

export async function tellOperator(locked: Locked, slot: SlotRow, news: News): Promise<void> {
  const { trx, session } = locked;
  const to = await trx
    .selectFrom('users')
    .select(['email', 'language'])
    .where('id', '=', slot.operatorId)
    .executeTakeFirstOrThrow();
  await tell(locked, slot, news, {
    to,
    body: `${wording[to.language].applicant}: ${session.fullName}`,
    path: news === 'booked' ? `/desk/${session.id}` : '/',
  });
}
