import { accounts } from './accounts/subject';
import { anchors } from './anchors/subject';
import { appLinks } from './app-links/subject';
import { certificates } from './certificates/subject';
import { contracts } from './contracts/subject';
import { court } from './court/subject';
import { evidence } from './evidence/subject';
import { feed } from './feed/subject';
import { files } from './files/subject';
import { http } from './http/subject';
import { desk } from './identity/desk/subject';
import { identity } from './identity/subject';
import { integrations } from './integrations/subject';
import { mail } from './mail/subject';
import { notices } from './notices/subject';
import { organisations } from './organisations/subject';
import { privacy } from './privacy/subject';
import { signing } from './signing/subject';
import { sms } from './sms/subject';
import type { Subject } from './subject';
import { templates } from './templates/subject';
import { video } from './video/subject';
import { webhooks } from './webhooks/subject';

const features: Subject[] = [
  // Accounts call the hooks of these, in this order.
  http,
  mail,
  sms,
  identity,
  desk,
  video,
  contracts,
  files,
  signing,
  certificates,
  feed,
  notices,
  court,
  anchors,
  evidence,
  templates,
  appLinks,
  organisations,
  integrations,
  webhooks,
  privacy,
];

export const subjects: Subject[] = [accounts(features), ...features];
