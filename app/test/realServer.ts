import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { join } from 'node:path';

import { network } from './native/netInfo';
import { scratchFolder } from './scratchFolder';

/** The real server in a process of its own. `phoneAddress` reaches it only while the phone has a signal. */
export async function startRealServer() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: join(__dirname, '../../server'),
    env: { PORT: '0', DATA_DIR: join(scratchFolder(), 'server') },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'close');
  const port = await new Promise<number>((resolve, reject) => {
    let output = '';
    child.stdout.on('data', chunk => {
      const [, found] = /http:\/\/[\w.]+:(\d+)\D/.exec((output += chunk)) ?? [];
      if (found) resolve(Number(found));
    });
    void exited.then(() => reject(new Error(`The server stopped: ${output}`)));
  });

  const sockets = new Set<Socket>();
  const relay = createServer(near => {
    if (!network.isConnected) return near.destroy();
    const far = connect(port, '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from
        .on('error', () => {})
        .on('close', () => to.destroy())
        .pipe(to);
    }
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  const hangUp = () => sockets.forEach(socket => socket.destroy());

  return {
    url: `http://127.0.0.1:${port}`,
    phoneAddress: `127.0.0.1:${(relay.address() as AddressInfo).port}`,
    setSignal(isConnected: boolean) {
      if (!isConnected) hangUp();
      network.setConnected(isConnected);
    },
    async stop() {
      hangUp();
      relay.close();
      child.kill();
      await exited;
    },
  };
}
