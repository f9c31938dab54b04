import axios from 'axios';
import { object, string } from 'yup';
import type { Context } from '../../context';
import { PROVIDER_TIMEOUT, providerFailed } from './provider';

const userReply = object({ data: object({ id: string().required() }) });

export async function fetchTwitterId(context: Context, accessToken: string): Promise<string> {
  try {
    const reply = await axios.get<unknown>(context.endpoints.twitter.currentUser, {
      headers: { authorization: `Bearer ${accessToken}` },
      signal: AbortSignal.timeout(PROVIDER_TIMEOUT),
    });
    return userReply.validateSync(reply.data).data.id;
  } catch (error) {
    throw providerFailed(context, 'twitter', error);
  }
}
