import { outcomeOf } from './outcome';
import type { Typesetting } from './types';
import { typesetting } from './typesetting';

type Request = MessageEvent<[name: keyof Typesetting, args: unknown[]]>;

addEventListener('message', async ({ data: [name, args], ports: [caller] }: Request) =>
  caller?.postMessage(await outcomeOf(typesetting[name], args)),
);
