import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** A TCP proxy on loopback, through which a test can cut a service off and bring it back. */
async function layCable(target) {
  const sockets = new Set();
  let isCut = false;
  let packetsLeft = Infinity;

  const server = createServer({ noDelay: true }, near => {
    if (isCut) {
      near.destroy();
      return;
    }
    const far = connect({ ...target, noDelay: true });
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('data', packet =>
        packetsLeft-- === 0 ? from.destroy() : to.write(packet),
      );
      from.on('error', () => {});
      from.on('close', () => {
        sockets.delete(from);
        to.destroySoon();
      });
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const cut = () => {
    isCut = true;
    sockets.forEach(socket => socket.destroy());
  };
  return {
    port: server.address().port,
    cut,
    /** Lets so many packets through, either way, and drops the connection of the next. */
    dropAfter(packets) {
      packetsLeft = packets;
    },
    /** Returns whether `dropAfter` had come to drop anything. */
    mend() {
      const hasDropped = packetsLeft < 0;
      isCut = false;
      packetsLeft = Infinity;
      return hasDropped;
    },
    async remove() {
      cut();
      await once(server.close(), 'close');
    },
  };
}

export async function cableTo(address) {
  const url = new URL(address);
  const cable = await layCable({ host: url.hostname, port: Number(url.port) });
  url.port = cable.port;
  return { ...cable, url: url.href };
}

export async function cableToPostgres(address) {
  const { host, port, user, password, database } = new pg.Client(address);
  const cable = await layCable(
    host.startsWith('/')
      ? { path: `${host}/.s.PGSQL.${port}` }
      : { host, port },
  );
  const login = [user, password].filter(Boolean).map(encodeURIComponent);
  const url = `postgres://${login.join(':')}@127.0.0.1:${cable.port}/${database}`;
  return { ...cable, url };
}
