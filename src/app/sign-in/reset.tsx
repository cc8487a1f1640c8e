import type { ReactNode } from 'react';
import { MailedCodeScreen } from '@/screens/mailed-code/MailedCodeScreen';

export default function ResetPassword(): ReactNode {
  return <MailedCodeScreen errand="reset" />;
}
