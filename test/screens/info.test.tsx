import { evidenceEndpoints } from '@giaplai/core/evidence/endpoints';
import { screen } from '@testing-library/react-native';
import { about } from '@/lang/info/about';
import { faq } from '@/lang/info/faq';
import { privacyNotice } from '@/lang/info/privacy-notice';
import { termsOfUse } from '@/lang/info/terms-of-use';
import { expectRoute, openApp, press } from './support/app';
import { MemoryApi } from './support/memory-api';
import { phone } from './support/phone';

test('the terms and the privacy notice open before sign-up, and name the operator', async () => {
  const api = new MemoryApi();
  api.on(evidenceEndpoints.system, () => ({
    url: 'https://giaplai.example.test',
    operator: 'Công ty Sông Hàn',
    contact: null,
  }));
  await openApp(api);
  await press('Terms of use', 'link');
  expect(await screen.findByText('Công ty Sông Hàn')).toBeOnTheScreen();
  expect(screen.getByText(/and not a digital signature/)).toBeOnTheScreen();
  await press('Back');
  await press('Privacy notice', 'link');
  expect(
    await screen.findByRole('heading', { name: '2. What the server can read' }),
  ).toBeOnTheScreen();
});

test('offline and in Vietnamese, Settings leads to About and on to the answers', async () => {
  const api = new MemoryApi();
  const an = await api.signUp();
  Object.assign(phone, { online: false, language: 'vi' });
  await openApp(api, an, '/settings');
  await press('Giới thiệu');
  expect(await screen.findByText('giaplai.example.test')).toBeOnTheScreen();
  await press('Câu hỏi thường gặp');
  await expectRoute('/info/faq');
  expect(screen.queryByText(/^Chỉ một mã băm/)).toBeNull();
  await press('Blockchain lưu những gì?');
  expect(screen.getByText(/^Chỉ một mã băm/)).toBeOnTheScreen();
});

test('each passage has as many paragraphs in one language as in the other', () => {
  const passages = [about, faq, termsOfUse, privacyNotice].flat();
  expect(passages.filter(({ vi, en }) => vi.length !== en.length)).toEqual([]);
});
