import { serve } from '../../asana/test/loopback';

/** Plays both the launchpad and the API. */
export async function startBasecamp() {
  const state = {
    token: 'secret-access',
    people: [] as any[],
    lists: [] as any[],
    tasks: [] as any[],
    lastId: 100,
  };
  const fieldsOf = ({
    content,
    description = '',
    due_on = null,
    assignee_ids = [] as number[],
  }) => ({
    content,
    description,
    due_on,
    assignees: state.people.filter(({ id }) => assignee_ids.includes(id)),
  });
  const add = (rows, fields) => {
    rows.push({ id: ++state.lastId, ...fields });
    return [201, rows.at(-1)];
  };
  const server = await serve(({ method, headers }, url, body) => {
    const query = url.searchParams;
    const route = `${method} ${url.pathname}`;
    if (!/.+ \(.+\)/.test(headers['user-agent'] ?? '')) return [400, {}];
    if (route === 'POST /authorization/token')
      return query.get('client_secret') === 'secret-client' &&
        (query.get('code') === 'code' ||
          query.get('refresh_token') === 'secret-refresh')
        ? [
            200,
            {
              access_token: state.token,
              ...(query.has('code') && { refresh_token: 'secret-refresh' }),
            },
          ]
        : [401, {}];
    if (headers.authorization !== `Bearer ${state.token}`) return [401, {}];
    if (route === 'GET /authorization.json')
      return [
        200,
        {
          accounts: [
            { product: 'bc3', name: 'Northlight', href: `${url.origin}/1` },
          ],
        },
      ];
    if (route === 'GET /1/projects/7.json')
      return [200, { dock: [{ id: 8, name: 'todoset', enabled: true }] }];
    if (route === 'POST /1/todosets/8/todolists.json')
      return add(state.lists, body);
    const list = `/1/todolists/${state.lists[0]?.id}`;
    if (route === `POST ${list}/todos.json`)
      return add(state.tasks, { completed: false, ...fieldsOf(body) });
    const todo = state.tasks.find(
      ({ id }) => String(id) === /^\/1\/todos\/(\d+)/.exec(url.pathname)?.[1],
    );
    if (todo && route.endsWith('/completion.json')) {
      todo.completed = method === 'POST';
      return [204];
    }
    if (todo)
      return [
        200,
        method === 'PUT' ? Object.assign(todo, fieldsOf(body)) : todo,
      ];
    const rows = {
      'GET /1/projects.json': [5, 6, 7].map(id => ({
        id,
        name: `Shoot ${id}`,
      })),
      'GET /1/projects/7/people.json': state.people,
      'GET /1/todosets/8/todolists.json': state.lists,
      [`GET ${list}/groups.json`]: [],
      [`GET ${list}/todos.json`]: state.tasks.filter(
        ({ completed }) => completed === query.has('completed'),
      ),
    }[route];
    if (!rows) return [404, {}];
    const from = Number(query.get('from'));
    query.set('from', String(from + 2));
    return [
      200,
      rows.slice(from, from + 2),
      from + 2 < rows.length ? { link: `<${url}>; rel="next"` } : {},
    ];
  });
  return { ...server, state, expireToken: () => (state.token += '-new') };
}
