import type { ReactNode } from 'react';
import { MailedCodeScreen } from '@/screens/mailed-code/MailedCodeScreen';

export default function SignUp(): ReactNode {
  return <MailedCodeScreen errand="signUp" />;
}
