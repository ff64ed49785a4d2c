import { serve } from './loopback';

const refusal = (status, message) => [status, { errors: [{ message }] }];

export async function startAsana() {
  const state = {
    token: 'secret-asana',
    people: [] as any[],
    tasks: [] as any[],
    lastId: 100,
  };
  function save(task, { assignee, ...fields }) {
    if ('due_on' in fields && 'due_at' in fields)
      return refusal(400, 'Send due_on or due_at');
    const person = state.people.find(({ gid, email }) =>
      [gid, email].includes(assignee),
    );
    if (assignee && !person) return refusal(400, 'Unknown assignee');
    if (assignee !== undefined) task.assignee = person ?? null;
    if ('due_on' in fields) task.due_at = null;
    if ('due_at' in fields) task.due_on = fields.due_at?.slice(0, 10) ?? null;
    const isNew = !state.tasks.includes(task);
    if (isNew) state.tasks.push(task);
    return [isNew ? 201 : 200, { data: Object.assign(task, fields) }];
  }
  const server = await serve(
    ({ method, headers }, { pathname, searchParams }, { data }) => {
      if (headers.authorization !== `Bearer ${state.token}`)
        return refusal(401, 'Not Authorized');
      const route = `${method} ${pathname.replace('/api/1.0', '')}`;
      if (route === 'GET /users/me')
        return [
          200,
          { data: { gid: '9', name: 'Alex', email: 'alex@example.com' } },
        ];
      if (route === 'POST /tasks')
        return save(
          {
            gid: String(++state.lastId),
            completed: false,
            due_on: null,
            due_at: null,
            assignee: null,
          },
          data,
        );
      const task = state.tasks.find(({ gid }) => route === `PUT /tasks/${gid}`);
      if (task) return save(task, data);
      const rows = {
        'GET /workspaces': [{ gid: '1', name: 'Northlight' }],
        'GET /workspaces/1/users': state.people,
        'GET /workspaces/1/projects': ['5', '6', '7'].map(gid => ({
          gid,
          name: `Shoot ${gid}`,
        })),
        'GET /projects/7/tasks': state.tasks,
      }[route];
      if (route === 'GET /projects/7')
        return [
          200,
          { data: { gid: '7', name: 'Shoot 7', workspace: { gid: '1' } } },
        ];
      if (!rows) return refusal(404, `Unknown: ${route}`);
      const from = Number(searchParams.get('offset'));
      return [
        200,
        {
          data: rows.slice(from, from + 2),
          next_page:
            from + 2 < rows.length ? { offset: String(from + 2) } : null,
        },
      ];
    },
  );
  return { ...server, state, expireToken: () => (state.token += '-new') };
}
