import net from 'node:net';

import { Controller } from 'st-ethernet-ip';

import { LOOPBACK_HOST } from '../bridge/listenOnLoopback';

/** Connects the st-ethernet-ip client to a loopback port. It has no port setting, so its one connect is redirected. */
export async function connectStEthernetIp(
  port: number,
  { listsTags }: { listsTags: boolean },
): Promise<Controller> {
  const { connect } = net.Socket.prototype;
  net.Socket.prototype.connect = function (this: net.Socket, _options: unknown, listener?: unknown) {
    net.Socket.prototype.connect = connect;
    return Reflect.apply(connect, this, [{ host: LOOPBACK_HOST, port }, listener]);
  };
  const client = new Controller();
  await client.connect(LOOPBACK_HOST, 0, listsTags);
  return client;
}
