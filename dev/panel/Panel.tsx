import './panel.css';

import { AccountSection } from './AccountSection';
import { ClockSection } from './ClockSection';
import { HealthSection } from './HealthSection';
import { MailSection } from './MailSection';
import { NetworkSection } from './NetworkSection';
import { NotificationsSection } from './NotificationsSection';
import type { SectionProps } from './PanelSection';
import { SharedItemsSection } from './SharedItemsSection';
import { WatchSection, WidgetSection } from './WidgetSections';

/** Controls for what only a phone or a server can do. */
export const Panel = (props: SectionProps) => (
  <>
    <AccountSection {...props} />
    <ClockSection {...props} />
    <NetworkSection {...props} />
    <NotificationsSection {...props} />
    <WidgetSection {...props} />
    <WatchSection {...props} />
    <HealthSection {...props} />
    <MailSection {...props} />
    <SharedItemsSection {...props} />
  </>
);
