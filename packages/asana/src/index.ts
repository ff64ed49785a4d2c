import {
  type Board,
  type ProjectTool,
  request,
  type TaskFields,
  type ToolRequest,
} from '@gear-tracker/project-tool';

interface Named {
  gid: string;
  name: string;
}

interface AsanaTask extends Named {
  completed: boolean;
  due_on: string | null;
  due_at: string | null;
  assignee: { email?: string } | null;
}

/** Asana refuses a date and a time together, and leaves omitted fields alone. */
const toAsana = ({
  title,
  due,
  done,
  assignee,
}: Partial<TaskFields>): object => ({
  name: title,
  completed: done,
  assignee,
  ...(due?.includes('T') ? { due_at: due } : { due_on: due }),
});

export function connectAsana(baseUrl: string, token: string): ProjectTool {
  type Reply<T> = { data: T; next_page?: { offset: string } | null };
  const call = async <T>(
    path: string,
    options?: ToolRequest,
  ): Promise<Reply<T>> =>
    (
      await request<Reply<T>>('Asana', baseUrl + path, {
        ...options,
        headers: { authorization: `Bearer ${token}` },
      })
    ).data;

  async function list<T>(
    path: string,
    parameters: Record<string, string> = {},
  ): Promise<T[]> {
    const query = new URLSearchParams({ limit: '100', ...parameters });
    const all: T[] = [];
    for (;;) {
      const { data, next_page } = await call<T[]>(`${path}?${query}`);
      all.push(...data);
      if (!next_page) return all;
      query.set('offset', next_page.offset);
    }
  }

  async function open(projectId: string): Promise<Board> {
    // The workspace is part of the id, since it says who can be assigned.
    const [workspace, project] = projectId.split('-');
    const users = await list<{ email?: string }>(
      `/workspaces/${workspace}/users`,
      { opt_fields: 'email' },
    );
    return {
      people: new Set(users.flatMap(({ email }) => email?.toLowerCase() ?? [])),
      tasks: async () =>
        (
          await list<AsanaTask>(`/projects/${project}/tasks`, {
            opt_fields: 'name,completed,due_on,due_at,assignee.email',
          })
        ).map(task => ({
          id: task.gid,
          title: task.name,
          done: task.completed,
          due: task.due_at
            ? new Date(task.due_at).toISOString()
            : (task.due_on ?? null),
          assignee: task.assignee?.email?.toLowerCase() ?? null,
        })),
      create: async fields =>
        (
          await call<Named>('/tasks', {
            method: 'POST',
            body: { data: { ...toAsana(fields), projects: [project] } },
          })
        ).data.gid,
      update: async (id, change) =>
        void (await call(`/tasks/${id}`, {
          method: 'PUT',
          body: { data: toAsana(change) },
        })),
    };
  }

  return {
    keepsTimes: true,
    open,
    accountName: async () => (await call<Named>('/users/me')).data.name,
    async projects() {
      const projects = [];
      for (const workspace of await list<Named>('/workspaces')) {
        const found = await list<Named>(
          `/workspaces/${workspace.gid}/projects`,
          { archived: 'false' },
        );
        projects.push(
          ...found.map(({ gid, name }) => ({
            id: `${workspace.gid}-${gid}`,
            name,
          })),
        );
      }
      return projects;
    },
  };
}
