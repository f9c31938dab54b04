import type { Effort } from '@foredue/core/planner/effort';
import type { Outlook } from '@foredue/core/planner/outlook';
import type { Remedy } from '@foredue/core/planner/remedies';
import { formatMinutes } from '@foredue/core/text/duration';
import type { PlainDate } from '@foredue/core/time/plainDate';
import { dayName } from './dayName';

export function isAlarm(outlook: Outlook | undefined): boolean {
  return outlook?.kind === 'short' && outlook.isCertain;
}

export function outlookText(outlook: Outlook, today: PlainDate): string {
  switch (outlook.kind) {
    case 'startBy':
      return outlook.date === today ? 'Start today' : `Start by ${dayName(outlook.date, today)}`;
    case 'planned':
      return `Planned for ${dayName(outlook.date, today)}`;
    case 'short':
      return outlook.isCertain ? `${formatMinutes(outlook.minutes)} won’t fit` : 'May not fit';
  }
}

export function effortText({ estimateMinutes, minutesLeft, basis }: Effort): string {
  const total = formatMinutes(estimateMinutes);
  const estimate = {
    student: `You estimated ${total}.`,
    subject: `About ${total}, a guess from your finished work in this subject.`,
    default: `About ${total}, a guess until you set an estimate.`,
  }[basis];
  if (minutesLeft === estimateMinutes) return estimate;
  if (minutesLeft > 0) return `${estimate} ${formatMinutes(minutesLeft)} to go.`;
  return `${estimate} You’ve done that much, so raise the estimate if there is more to do.`;
}

export function remedyText(remedy: Remedy, today: PlainDate): string {
  switch (remedy.kind) {
    case 'replan':
      return 'Plan your week again to make room';
    case 'raiseMaximum':
      return `Raise your daily maximum to ${formatMinutes(remedy.dailyMaxMinutes)}`;
    case 'studyLater':
      return `End your study hours ${remedy.hours} h later`;
    case 'extension':
      return `Ask for an extension until ${dayName(remedy.until, today)}`;
    case 'trim':
      return `Cut the work down to ${formatMinutes(remedy.estimateMinutes)}`;
  }
}
