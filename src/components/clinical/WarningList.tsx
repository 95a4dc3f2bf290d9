import type { ReactElement } from 'react';

import type { Route } from '@/domain/glucose';
import type { Warning } from '@/domain/warnings';
import { describeWarning, listWarningHeadlines } from '@/format/warningMessages';

import { SEVERITY_ICONS } from './severityIcons';
import { Notice } from '../ui/Notice';
import { useAnnouncement } from '../ui/useAnnouncement';

interface WarningListProps {
  warnings: readonly Warning[];
  /** A central route is announced with the warnings, in order of severity. */
  route: Route | null;
}

/** The warnings and cautions that sit directly above a result card. */
export function WarningList({ warnings, route }: WarningListProps): ReactElement[] {
  const headlines = listWarningHeadlines(warnings, route);
  useAnnouncement(headlines.map((headline) => headline.title).join('. '));

  return warnings
    .map(describeWarning)
    .map(({ severity, title, detail }) => (
      <Notice
        key={title}
        tone={severity}
        icon={SEVERITY_ICONS[severity]}
        title={title}
        detail={detail}
      />
    ));
}
