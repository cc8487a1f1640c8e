import { consentIn } from '@giaplai/client/identity/ekyc';
import { addDays, dateInVietnam } from '@giaplai/core/calendar';
import type { DeskCase } from '@giaplai/core/identity/desk';
import { deskEndpoints } from '@giaplai/core/identity/desk-endpoints';
import { videoEndpoints } from '@giaplai/core/identity/video-endpoints';
import { OwnChecker } from '@giaplai/server/identity/checker/own-checker';
import { madeUpHolder } from '../../../dev/identity/made-up-holder';
import { specimenPictures, submitPictures, type Pictures } from '../../../dev/identity/specimen';
import { devIdentity } from '../../../dev/identity/stand-in-checker';
import { signUpPerson } from '../../../dev/people';
import { stageCamera } from '../../../test/support/staged-camera';
import type { Scene, Shots } from '../shot';

const applicant = { email: 'anh@giaplai.test', fullName: 'Nguyễn Thị Ánh' };

async function openCamera({
  page,
  sample,
  words,
  press,
}: Scene): Promise<(kind: keyof Pictures) => Promise<void>> {
  const holder = madeUpHolder(sample.people.cuong.user);
  const show = await stageCamera(
    page,
    await specimenPictures(holder, { sitter: 'old', fill: 0.82, rotation: 1 }),
  );
  await page.getByRole('checkbox').click();
  await press(words.common.continue);
  await page.getByRole('img', { name: words.identity.viewfinder }).waitFor();
  await show('front');
  return show;
}

async function reachLiveness(scene: Scene): Promise<void> {
  const { page, words, press } = scene;
  const show = await openCamera(scene);
  const { takePicture, usePicture, ready } = words.identity;
  for (const label of [takePicture, usePicture, takePicture, usePicture, ready]) await press(label);
  await show('ahead');
  await page.getByText(words.identity.pose_ahead).waitFor();
}

async function fillQueue({ page, server, sample }: Scene): Promise<void> {
  const { items } = await sample.people.desk.api.call(deskEndpoints.cases, {});
  if (items.length === 0) {
    server.services.identity = devIdentity({ checker: new OwnChecker(1), autoApprove: false });
    const { api } = await signUpPerson(server, { ...applicant, verified: false });
    await submitPictures(api, await specimenPictures(madeUpHolder(applicant), { rotation: -2 }));
  }
  await page.getByText(applicant.fullName).waitFor({ timeout: 120_000 });
}

async function openCase(scene: Scene): Promise<void> {
  await fillQueue(scene);
  await scene.page.getByText(applicant.fullName).click();
}

async function offerTimes({ page, sample: { people } }: Scene, isBooked: boolean): Promise<void> {
  for (const days of [1, 2, 3]) {
    const date = addDays(dateInVietnam(new Date()), days);
    await people.desk.api.call(deskEndpoints.publishSlots, { date, from: '9', to: '11:30' });
  }
  await people.duc.api.call(videoEndpoints.cancel, {});
  const slotId = (await people.duc.api.call(videoEndpoints.slots, {})).slots[1]?.id;
  if (isBooked && slotId)
    await people.duc.api.call(videoEndpoints.book, { slotId, consent: consentIn('vi') });
  await page.reload();
}

export const identity: Shots = {
  start: { as: 'cuong', path: '/identity' },
  consent: { as: 'cuong', path: '/identity/capture' },
  card: { as: 'cuong', path: '/identity/capture', prepare: openCamera },
  liveness: { as: 'cuong', path: '/identity/capture', prepare: reachLiveness },
  'camera-denied': {
    as: 'cuong',
    path: '/identity/capture',
    spoilsPage: true,
    async prepare({ page, words, press }) {
      await page.context().clearPermissions();
      await page.context().grantPermissions([]);
      await page.getByRole('checkbox').click();
      await press(words.common.continue);
    },
  },
  verified: { as: 'an', path: '/identity' },
  phone: { as: 'an', path: '/identity/phone' },
  slots: { as: 'duc', path: '/identity/video', prepare: (scene) => offerTimes(scene, false) },
  booked: { as: 'duc', path: '/identity/video', prepare: (scene) => offerTimes(scene, true) },
  call: {
    as: 'duc',
    path: '/identity/video',
    prepare: (scene) => offerTimes(scene, true).then(() => scene.page.goto('/identity/call')),
  },
  'desk-queue': { as: 'desk', path: '/', prepare: fillQueue },
  'desk-case': { as: 'desk', path: '/', prepare: openCase },
  'desk-doubt': {
    as: 'desk',
    path: '/',
    async prepare(scene) {
      await scene.page.route('**/api/**/cases/*', async (route) => {
        const kyc: DeskCase = await (await route.fetch()).json();
        const checks = kyc.checks.map((check) =>
          check.name === 'face' ? { ...check, outcome: 'unsure', score: 0.31 } : check,
        );
        await route.fulfill({ json: { ...kyc, checks } });
      });
      await openCase(scene);
      await scene.page.getByText(scene.words.desk.otherPerson).waitFor();
    },
  },
  'desk-reject': {
    as: 'desk',
    path: '/',
    prepare: (scene) => openCase(scene).then(() => scene.press(scene.words.desk.reject)),
  },
  'desk-calls': {
    as: 'desk',
    path: '/',
    async prepare(scene) {
      await offerTimes(scene, true);
      await scene.page.getByRole('tab', { name: scene.words.desk.calls }).click();
    },
  },
  'desk-courts': {
    as: 'desk',
    path: '/',
    prepare: ({ page, words }) => page.getByRole('tab', { name: words.desk.courts }).click(),
  },
};
