import { array, object, string } from 'yup';
import { consentBody } from '@foredue/core/api/auth';
import { flag, text } from '@foredue/core/records/fields';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { NO_CONTENT } from '../http/openApi';
import { choose, connect, disconnect, taskLists } from '../services/googleTasks/connection';

const choices = object({ taskListId: text('Task list', 200), pushEnabled: flag('Push') });
const taskList = object({ id: string().required(), title: string().defined() });

export function googleTasksRoutes(api: Api, context: Context): void {
  api.post(
    '/google-tasks',
    {
      schema: {
        summary: 'Connect Google Tasks, with consent to the tasks scope',
        body: consentBody,
        response: NO_CONTENT,
      },
    },
    async ({ account, body }, reply) => {
      await connect(context, account.id, body);
      return reply.code(204).send();
    },
  );

  api.get(
    '/google-tasks/lists',
    {
      schema: {
        summary: 'The student’s task lists in Google',
        response: { 200: object({ lists: array(taskList).required() }) },
      },
    },
    async ({ account }) => ({ lists: await taskLists(context, account.id) }),
  );

  api.patch(
    '/google-tasks',
    {
      schema: {
        summary: 'Choose the list, or switch push on or off',
        body: choices,
        response: NO_CONTENT,
      },
    },
    async ({ account, body }, reply) => {
      await choose(context, account.id, body);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/google-tasks',
    {
      schema: { summary: 'Forget the grant, and leave the tasks in Google', response: NO_CONTENT },
    },
    async ({ account }, reply) => {
      await disconnect(context, account.id);
      return reply.code(204).send();
    },
  );
}
