import './panel.css';

import { AccountSection } from './AccountSection';
import { ClockSection } from './ClockSection';
import { MailSection } from './MailSection';
import { NetworkSection } from './NetworkSection';
import { NotificationsSection } from './NotificationsSection';
import type { SectionProps } from './PanelSection';
import { SharedItemsSection } from './SharedItemsSection';

/** Controls for what only a phone or a server can do. */
export const Panel = (props: SectionProps) => (
  <>
    <AccountSection {...props} />
    <ClockSection {...props} />
    <NetworkSection {...props} />
    <NotificationsSection {...props} />
    <MailSection {...props} />
    <SharedItemsSection {...props} />
  </>
);
