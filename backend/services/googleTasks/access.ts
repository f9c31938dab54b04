import type { Context } from '../../context';
import { deleteGrant, type Grant } from '../../db/queries/googleGrants';
import { tasksAccount, type TasksAccount } from '../../providers/googleTasks/client';
import { GoogleTasksFailure, type FailureCode } from '../../providers/googleTasks/failure';
import { GrantRefused } from '../../providers/oauth/provider';
import { refreshGoogleTokens } from '../../providers/oauth/tokens';
import { writeLink } from './link';

/** What the student is told of each failure. */
export const EXPLANATIONS: Record<FailureCode, string> = {
  consent: 'Foredue no longer has your permission. Connect again to carry on.',
  quota: 'Google is limiting how much Foredue can send just now.',
  forbidden: 'Google isn’t letting Foredue use Tasks. A school account may have it switched off.',
  notFound: 'Your task list was deleted in Google. Choose another.',
  refused: 'Google turned some of your tasks down. The list may be full.',
  unavailable: 'Google isn’t answering just now.',
};

export async function openTasks(context: Context, grant: Grant): Promise<TasksAccount> {
  const refreshToken = await context.cipher.decrypt(grant.sealedRefreshToken);
  try {
    const { accessToken } = await refreshGoogleTokens(context, refreshToken);
    return tasksAccount(context.endpoints.googleTasks, accessToken);
  } catch (error) {
    throw new GoogleTasksFailure(error instanceof GrantRefused ? 'consent' : 'unavailable', error);
  }
}

export function noteLostConsent(context: Context, userId: string): Promise<void> {
  const fields = { needsConsent: true, lastError: EXPLANATIONS.consent };
  return writeLink(context, userId, fields, (tx) => deleteGrant(tx, userId));
}
