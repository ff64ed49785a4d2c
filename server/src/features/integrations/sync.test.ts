import { expect, onTestFinished, test } from 'vitest';

import { startAsana } from '../../../../packages/asana/test/standIn';
import { startBasecamp } from '../../../../packages/basecamp/test/standIn';
import { inHours, newWorkspace } from '../../../test/client';
import { startTestServer } from '../../../test/server';

test.each(['asana', 'basecamp'])(
  '%s: tasks sync both ways, through failures',
  async tool => {
    const isAsana = tool === 'asana';
    const outside = await (isAsana ? startAsana() : startBasecamp());
    const { state, faults } = outside;
    const server = await startTestServer({
      ASANA_URL: outside.url,
      BASECAMP_URL: outside.url,
      BASECAMP_CLIENT_ID: 'id',
      BASECAMP_CLIENT_SECRET: 'secret-client',
    });
    onTestFinished(async () => {
      await server.stop();
      outside.stop();
    });
    const alex = await newWorkspace(server.url);
    state.people.push({
      id: 9,
      gid: '9',
      email: alex.email,
      email_address: alex.email,
    });
    const title = isAsana ? 'name' : 'content';
    const nobody = isAsana ? { assignee: null } : { assignees: [] };

    if (isAsana) await alex.post('/integrations/asana', { token: state.token });
    else {
      const { url } = await alex.post('/integrations/basecamp');
      expect(url).not.toContain('secret-');
      const back = await fetch(
        `${server.url}/integrations/basecamp/callback${new URL(url).search}&code=code`.replace(
          /(response_type|client_id|redirect_uri)=[^&]*&/g,
          '',
        ),
        { redirect: 'manual' },
      );
      expect(back.status).toBe(303);
    }
    const event = await alex.post('/events', {
      name: 'Harbour',
      start: inHours(24),
      end: inHours(30),
    });
    // The project is on the second page.
    const { data } = await alex.get(`/integrations/projects?tool=${tool}`);
    await alex.call('PUT', `/events/${event.id}/link`, {
      tool,
      project: data[2].id,
    });
    const sync = () => alex.send('POST', `/events/${event.id}/sync`);
    const syncCleanly = async () =>
      expect((await sync()).body).toMatchObject({
        externalLink: { error: null },
      });
    const add = (name, fields = {}) =>
      alex.post('/tasks', { eventId: event.id, title: name, ...fields });
    const read = task => alex.patch(`/tasks/${task.id}`, {});
    const twinOf = name => state.tasks.find(task => task[title] === name);

    await syncCleanly();
    const charge = await add('Charge', {
      assigneeId: alex.memberId,
      dueAt: '2030-03-04T12:00:00.000Z',
    });
    const pack = await add('Pack');
    const load = await add('Load');
    faults.failAtWrite = 2;
    expect(JSON.stringify((await sync()).body)).toContain('answered 500');
    expect(state.tasks).toHaveLength(1);
    faults.rateLimited = 1;
    await syncCleanly();
    await syncCleanly();
    expect(state.tasks.map(task => task[title]).sort()).toEqual([
      'Charge',
      'Load',
      'Pack',
    ]);
    const twin = twinOf('Charge');
    expect(twin.due_on).toBe('2030-03-04');
    expect(twin.assignee ?? twin.assignees[0]).toBe(state.people[0]);

    Object.assign(twin, nobody, {
      [title]: 'Charge all',
      completed: true,
      due_on: '2030-03-06',
      due_at: null,
    });
    Object.assign(twinOf('Pack'), { [title]: 'Theirs', description: 'Notes' });
    await alex.patch(`/tasks/${pack.id}`, { title: 'Ours', done: true });
    state.tasks.splice(state.tasks.indexOf(twinOf('Load')), 1);
    await syncCleanly();
    await syncCleanly();
    expect(await read(charge)).toMatchObject({
      title: 'Charge all',
      done: true,
      assigneeId: null,
      dueAt: '2030-03-06T18:00:00.000Z',
    });
    expect(twinOf('Ours')).toMatchObject({
      completed: true,
      description: 'Notes',
    });
    expect(await read(load)).toMatchObject({ title: 'Load', externalId: null });
    expect(state.tasks).toHaveLength(2);

    state.tasks.push({
      ...twin,
      id: 900,
      gid: '900',
      [title]: 'Added outside',
    });
    await syncCleanly();
    await syncCleanly();
    expect(
      JSON.stringify(await alex.get('/sync')).match(/Added outside/g),
    ).toHaveLength(1);

    outside.expireToken();
    if (isAsana)
      expect(JSON.stringify((await sync()).body)).toContain('Connect it again');
    else await syncCleanly();
    for (const path of ['/integrations', `/events/${event.id}/link`, '/sync'])
      expect(JSON.stringify(await alex.get(path))).not.toContain('secret-');
  },
);
