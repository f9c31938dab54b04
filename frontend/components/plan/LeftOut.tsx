import type { ReactNode } from 'react';
import type { WeekPlan } from '@foredue/core/planner/planWeek';
import type { Shortfall } from '@foredue/core/planner/shortfalls';
import { formatMinutes } from '@foredue/core/text/duration';
import { Section } from '../ui/Section';
import { SubmissionLinks, type SubmissionLink } from './SubmissionLinks';

function shortfallLink({ submissionId, minutes, isCertain }: Shortfall): SubmissionLink {
  const amount = formatMinutes(minutes);
  return isCertain
    ? {
        submissionId,
        icon: 'warning-outline',
        tone: 'warning',
        detail: `${amount} won’t fit. See what would help.`,
      }
    : {
        submissionId,
        icon: 'help-circle-outline',
        detail: `About ${amount} may not fit, at a guess.`,
      };
}

function overdueLink(submissionId: string): SubmissionLink {
  return {
    submissionId,
    icon: 'time-outline',
    detail: 'Overdue. Give it a new date, or plan it yourself.',
  };
}

/** The work that the plan does not finish. */
export function LeftOut({ plan }: { plan: WeekPlan }): ReactNode {
  const links = [...plan.shortfalls.map(shortfallLink), ...plan.overdueIds.map(overdueLink)];
  if (links.length === 0) return null;
  return (
    <Section title="Needs a look">
      <SubmissionLinks links={links} />
    </Section>
  );
}
