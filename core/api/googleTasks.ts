export const GOOGLE_TASKS_SCOPE = 'https://www.googleapis.com/auth/tasks';

export interface TaskList {
  id: string;
  title: string;
}

/** The body of `PATCH /google-tasks`. */
export interface GoogleTasksChoices {
  taskListId?: string;
  pushEnabled?: boolean;
}
