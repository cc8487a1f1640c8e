import { noticeEndpoints } from '@giaplai/core/notices/endpoints';
import { route } from '../http/route';
import type { Subject } from '../subject';
import { listDeliveries } from './deliveries';
import { countUnread, listNotices, openNotices } from './inbox';
import { mailNoticeJob } from './mail-notice';

export const notices: Subject = {
  routes: [
    route(noticeEndpoints.list, listNotices),
    route(noticeEndpoints.unread, ({ services, user }) => countUnread(services, user)),
    route(noticeEndpoints.open, openNotices),
    route(noticeEndpoints.deliveries, listDeliveries),
  ],
  jobs: [mailNoticeJob],
};
