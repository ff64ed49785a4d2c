import {
  type Board,
  type ProjectTool,
  request,
  ToolError,
  type ToolRequest,
} from '@gear-tracker/project-tool';

import { type BasecampApp, type BasecampGrant, renewGrant } from './oauth';

interface Named {
  id: number;
  name: string;
}

interface Person {
  id: number;
  email_address?: string | null;
}

interface Todo {
  id: number;
  content: string;
  description?: string;
  completed: boolean;
  due_on: string | null;
  starts_on?: string | null;
  assignees?: Person[];
  completion_subscribers?: Person[];
}

/** An event's tasks live in this list, so that the project's other lists stay out of it. */
const listName = 'Gear Tracker';

const idsOf = (people: Person[] = []): number[] => people.map(({ id }) => id);

export function connectBasecamp(
  app: BasecampApp,
  firstGrant: BasecampGrant,
  onRenewed: (grant: BasecampGrant) => Promise<void>,
): ProjectTool {
  let grant = firstGrant;

  async function call<T>(
    path: string,
    options?: ToolRequest,
  ): Promise<{ data: T; headers: Headers }> {
    const send = (): Promise<{ data: T; headers: Headers }> =>
      request<T>('Basecamp', grant.accountUrl + path, {
        ...options,
        headers: {
          'user-agent': app.userAgent,
          authorization: `Bearer ${grant.accessToken}`,
        },
      });
    try {
      return await send();
    } catch (error) {
      if (!(error instanceof ToolError) || error.status !== 401) throw error;
      await onRenewed((grant = await renewGrant(app, grant)));
      return send();
    }
  }

  async function list<T>(path: string): Promise<T[]> {
    const { data, headers } = await call<T[]>(path);
    const [, next] =
      /<([^>]+)>;\s*rel="next"/.exec(headers.get('link') ?? '') ?? [];
    if (!next) return data;
    // The token goes to the account's own address only.
    if (!next.startsWith(`${grant.accountUrl}/`))
      throw new ToolError('Basecamp sent a page link to another address.');
    return [...data, ...(await list<T>(next.slice(grant.accountUrl.length)))];
  }

  async function ownList(projectId: string): Promise<number> {
    const { data } = await call<{ dock: (Named & { enabled: boolean })[] }>(
      `/projects/${projectId}.json`,
    );
    const todoset = data.dock.find(
      ({ name, enabled }) => name === 'todoset' && enabled,
    );
    if (!todoset)
      throw new ToolError('Turn on To-dos in that Basecamp project.');
    const path = `/todosets/${todoset.id}/todolists.json`;
    const known = (await list<Named>(path)).find(
      ({ name }) => name === listName,
    );
    return (
      known ??
      (await call<Named>(path, { method: 'POST', body: { name: listName } }))
        .data
    ).id;
  }

  async function open(projectId: string): Promise<Board> {
    const listId = await ownList(projectId);
    const people = await list<Person>(`/projects/${projectId}/people.json`);
    const addressOf = (person?: Person): string | null =>
      people
        .find(({ id }) => id === person?.id)
        ?.email_address?.toLowerCase() ?? null;
    const withAddress = (address: string | null): number[] =>
      idsOf(people.filter(person => address && addressOf(person) === address));

    return {
      people: new Set(people.flatMap(person => addressOf(person) ?? [])),
      async tasks() {
        const todos = new Map<number, Todo>();
        for (const { id } of [
          { id: listId },
          ...(await list<Named>(`/todolists/${listId}/groups.json`)),
        ]) {
          for (const query of ['', '?completed=true']) {
            for (const todo of await list<Todo>(
              `/todolists/${id}/todos.json${query}`,
            ))
              todos.set(todo.id, todo);
          }
        }
        return Array.from(todos.values(), todo => ({
          id: String(todo.id),
          title: todo.content,
          done: todo.completed,
          due: todo.due_on ?? null,
          assignee: addressOf(todo.assignees?.[0]),
        }));
      },
      async create({ title, due, assignee }) {
        const body = {
          content: title,
          due_on: due,
          assignee_ids: withAddress(assignee),
        };
        return String(
          (
            await call<Todo>(`/todolists/${listId}/todos.json`, {
              method: 'POST',
              body,
            })
          ).data.id,
        );
      },
      async update(id, { done, title, due, assignee }) {
        if ([title, due, assignee].some(field => field !== undefined)) {
          // A PUT clears whatever it leaves out.
          const { data: todo } = await call<Todo>(`/todos/${id}.json`);
          const dueOn = due === undefined ? todo.due_on : due;
          const body = {
            content: title ?? todo.content,
            description: todo.description,
            due_on: dueOn,
            // A start needs a due date that is not before it.
            starts_on:
              dueOn && (todo.starts_on ?? '') <= dueOn ? todo.starts_on : null,
            assignee_ids:
              assignee === undefined
                ? idsOf(todo.assignees)
                : withAddress(assignee),
            completion_subscriber_ids: idsOf(todo.completion_subscribers),
          };
          await call(`/todos/${id}.json`, { method: 'PUT', body });
        }
        if (done !== undefined)
          await call(`/todos/${id}/completion.json`, {
            method: done ? 'POST' : 'DELETE',
          });
      },
    };
  }

  return {
    keepsTimes: false,
    open,
    accountName: async () => grant.accountName,
    projects: async () =>
      (await list<Named>('/projects.json')).map(({ id, name }) => ({
        id: String(id),
        name,
      })),
  };
}
