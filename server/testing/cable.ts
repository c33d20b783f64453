import { once } from 'node:events';
import net from 'node:net';

/** A relay to one of the test's own services, which the test can cut, freeze and mend. */
export async function cableTo(serviceUrl: string) {
  const service = new URL(serviceUrl);
  const sockets = new Set<net.Socket>();
  let state: 'whole' | 'cut' | 'frozen' = 'whole';

  function relay(from: net.Socket, to: net.Socket) {
    sockets.add(from);
    from.on('data', (bytes) => state === 'whole' && to.write(bytes));
    from.on('error', () => undefined);
    from.on('close', () => sockets.delete(from) && to.destroy());
  }
  const server = net.createServer({ noDelay: true }, (near) => {
    if (state === 'cut') return near.destroy();
    const far = net.connect({ port: Number(service.port), host: service.hostname, noDelay: true });
    relay(near, far);
    relay(far, near);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    state = 'cut';
    for (const socket of sockets) socket.destroy();
  }
  const { port } = server.address() as net.AddressInfo;
  return {
    url: Object.assign(new URL(service), { hostname: '127.0.0.1', port }).href,
    cut,
    freeze: () => void (state = 'frozen'),
    mend() {
      cut();
      state = 'whole';
    },
    remove() {
      cut();
      server.close();
    },
  };
}
