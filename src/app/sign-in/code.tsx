import type { ReactNode } from 'react';
import { MailedCodeScreen } from '@/screens/mailed-code/MailedCodeScreen';

export default function SignInByCode(): ReactNode {
  return <MailedCodeScreen errand="signIn" />;
}
