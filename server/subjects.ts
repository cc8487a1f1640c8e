import { accounts } from './accounts/subject';
import { http } from './http/subject';
import { mail } from './mail/subject';
import type { Subject } from './subject';

const features: Subject[] = [
  // Accounts call the hooks of these, in this order.
  http,
  mail,
];

export const subjects: Subject[] = [accounts(features), ...features];
