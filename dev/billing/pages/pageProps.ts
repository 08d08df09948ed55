import type { Objection } from '../customerDesk';
import type { SentForm } from '../pageRoutes';
import type { AccountRecord, PageRecord } from '../records';

export interface PageProps<Page extends PageRecord = PageRecord> {
  page: Page;
  /** Who is signed in. */
  account?: AccountRecord;
  /** What was sent and turned back, so that nothing is typed twice. */
  form?: SentForm;
  objection?: Objection;
}
