import type { ErrorDefinitions } from './definition';

export const anchorErrors = {
  chain_unreachable: {
    status: 502,
    vi: 'Máy chủ chưa kết nối được mạng blockchain. Vui lòng thử lại sau.',
    en: 'The server cannot reach the blockchain network. Try again later.',
  },
} as const satisfies ErrorDefinitions;
