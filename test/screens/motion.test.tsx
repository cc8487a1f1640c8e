import { readdirSync, readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, ScrollView } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { draftContract } from '../../dev/sample/steps';
import { openApp, press } from './support/app';
import { MemoryApi } from './support/memory-api';

test.each([
  [true, 'fade'],
  [false, 'default'],
])('with reduced motion %s, screens come in by %s and scrolling follows', async (reduced, way) => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(reduced);
  const api = new MemoryApi();
  const an = await api.signUp();
  await draftContract([an]);
  await openApp(api, an);
  await press(/Filter/);
  expect(screen.UNSAFE_getAllByType(ScreenStackItem)[0].props.stackAnimation).toBe(way);
  expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe('fade');
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ x: 0, animated: !reduced });
});

test('no file moves anything without asking whether motion is reduced', () => {
  const moves =
    /Animated\.|LayoutAnimation|reanimated|['"]slide|smooth['";]|(animation|transition):|\.scrollTo\w*\((\)|\{(?![^}]*animated: false))/;
  const heedless = readdirSync('src', { recursive: true })
    .filter((file) => /\.(tsx?|css)$/.test(file))
    .filter((file) => {
      const source = readFileSync(`src/${file}`, 'utf8');
      return moves.test(source) && !/useReducedMotion|prefers-reduced-motion/.test(source);
    });
  expect(heedless).toEqual([]);
});
