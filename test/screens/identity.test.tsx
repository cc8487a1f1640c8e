import { Refusal } from '@giaplai/core/errors/refusal';
import { identityEndpoints, type KycStanding } from '@giaplai/core/identity/endpoints';
import { phoneEndpoints } from '@giaplai/core/identity/phone';
import { videoEndpoints } from '@giaplai/core/identity/video-endpoints';
import { screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { answerAlert, expectRoute, openApp, press, type } from './support/app';
import { camera } from './support/camera';
import { kycSession } from './support/kyc-session';
import { MemoryApi, type TestPerson } from './support/memory-api';

jest.mock('expo-camera', () => require('./support/camera').expoCamera);
jest.mock('expo-image-picker', () => require('./support/camera').expoImagePicker);
jest.mock('expo-image-manipulator', () => require('./support/camera').expoImageManipulator);

const sessionId = kycSession.id;
let api: MemoryApi;
let an: TestPerson;
let standing: Pick<KycStanding, 'session' | 'booking'>;
let uploads: string[];

beforeEach(async () => {
  api = new MemoryApi();
  an = await api.signUp({ fullName: 'Nguyen Van An', kycStatus: 'none' });
  standing = { session: null, booking: null };
  uploads = [];
  camera.permission = { granted: true, canAskAgain: true };
  const keep = (kind: string, bytes?: Uint8Array) => (
    uploads.push(`${kind} ${Buffer.from(bytes!)}`),
    {}
  );
  api.on(identityEndpoints.standing, (_, { user }) => ({
    ...user,
    ...standing,
    controller: 'Công ty Ví Dụ',
    retentionDays: 14,
  }));
  api.on(identityEndpoints.begin, () => ({ sessionId }));
  api.on(identityEndpoints.uploadCard, ({ side }, { bytes }) => keep(side, bytes));
  api.on(identityEndpoints.uploadPose, ({ pose }, { bytes }) => keep(pose, bytes));
  api.on(identityEndpoints.challenge, () => ({
    id: sessionId,
    poses: ['ahead', 'up'],
    expiresAt: kycSession.createdAt,
  }));
  api.on(identityEndpoints.submit, () => {
    api.changeUser(an.user.id, { kycStatus: 'pending' });
    return (standing.session = kycSession);
  });
});

async function consent() {
  await press(/I agree/, 'checkbox');
  await press('Continue');
}

test('scaled-down pictures follow the server’s poses, and Contracts opens once verified', async () => {
  await openApp(api, an, '/identity');
  await press('Start verification');
  await consent();
  for (const label of [
    'Take picture',
    'Retake',
    'Take picture',
    'Use this picture',
    'Use the camera app',
    'Use this picture',
    'I’m ready',
  ]) {
    await press(label);
  }
  const inTime = api.on(identityEndpoints.uploadPose, () =>
    Promise.reject(new Refusal('challenge_expired')),
  );
  await press('Take picture');
  await screen.findByText(/ran out of time/);
  inTime();
  await press('I’m ready');
  await press('Take picture');
  await screen.findByRole('heading', { name: 'Tilt your head up' });
  await press('Take picture');

  await screen.findByRole('heading', { name: 'Verification pending' });
  expect(uploads).toEqual(['front 1600x1200', 'back 1200x1600', 'ahead 720x720', 'up 720x720']);
  expect(Paths.cache.list().filter(({ name }) => name.endsWith('.jpg'))).toEqual([]);

  api.changeUser(an.user.id, {
    kycStatus: 'verified',
    kycMethod: 'ekyc',
    kycVerifiedAt: kycSession.createdAt,
  });
  await expectRoute('/');
});

test('the screen that asked for verification comes back once it is done', async () => {
  await openApp(api, an, '/settings');
  await press(/Not verified/);
  await screen.findByRole('heading', { name: 'Not verified' });
  api.changeUser(an.user.id, { kycStatus: 'verified', kycMethod: 'video' });
  await expectRoute('/settings');
});

test('a refused camera is explained, with a button that opens Settings', async () => {
  camera.permission = { granted: false, canAskAgain: false };
  await openApp(api, an, '/identity/capture');
  await consent();
  await screen.findByText('Camera access is needed');
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a rejection gives its reason, and the retry lets the name be put right', async () => {
  api.changeUser(an.user.id, { kycStatus: 'rejected' });
  standing.session = { ...kycSession, status: 'rejected', awaiting: null, reason: 'name_differs' };
  await openApp(api, an, '/identity');
  await screen.findByText(/Correct it, with its accents/);
  await press('Try again');
  await type(/Full name/, 'Nguyễn Văn An');
  await consent();
  await screen.findByRole('heading', { name: 'Front of your ID card' });
  expect(api.users.get(an.user.id)!.fullName).toBe('Nguyễn Văn An');
});

test('a call is booked, joined in a web view and cancelled', async () => {
  const slot = {
    id: sessionId,
    startsAt: '2027-01-09T02:00:00.000Z',
    endsAt: '2027-01-09T02:15:00.000Z',
  };
  api.on(videoEndpoints.slots, () => ({ slots: [slot] }));
  api.on(videoEndpoints.book, () => (standing.booking = { sessionId, slot, room: 'open' }));
  api.on(videoEndpoints.join, () => ({ path: '/call/en#ticket' }));
  api.on(videoEndpoints.cancel, () => ((standing.booking = null), {}));
  await openApp(api, an, '/identity');
  await press(/Book Video KYC/);
  await press('09:00', 'radio');
  await press('Continue');
  await press(/I agree/, 'checkbox');
  await press('Book 9 Jan 2027, 09:00');
  await press('Join the call');
  await waitFor(() =>
    expect(screen.UNSAFE_getByType('WebView').props.source).toEqual({
      uri: 'https://giaplai.example.test/call/en#ticket',
    }),
  );

  await press('Leave the call');
  await press('Cancel the call');
  await answerAlert('Cancel the call');
  await expectRoute('/identity');
  expect(standing.booking).toBeNull();
});

test('a phone number is verified from Settings, where the server can send SMS', async () => {
  api.on(phoneEndpoints.offer, () => ({ isOffered: true }));
  api.on(phoneEndpoints.sendCode, () => ({}));
  api.on(
    phoneEndpoints.confirm,
    ({ phone }) => (api.changeUser(an.user.id, { phone }), api.users.get(an.user.id)!),
  );
  await openApp(api, an, '/settings');
  await press(/Phone number/);
  await type('Mobile number', '024 3825 1234');
  await press('Send a code');
  await screen.findByText(/Enter a Vietnamese mobile number/);
  await type('Mobile number', '+84 912.345.678');
  await press('Send a code');
  await type('One-time code', '123456');
  await press('Verify the number');
  await expectRoute('/settings');
  await screen.findByText('0912 345 678');
});
