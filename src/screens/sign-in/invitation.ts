import { returnLink } from '@/platform/return-link';

export const cameByInvitation = (): boolean => !!returnLink.get()?.startsWith('/invite/');
