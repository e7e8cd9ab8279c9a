import net from 'node:net';
import os from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

/** Virtual interfaces of containers and VPNs, which a phone on the local network cannot reach. */
const VIRTUAL_INTERFACE_PATTERN =
  /^(docker|br-|veth|virbr|vmnet|vboxnet|bridge|utun|tun|tailscale|wg)/;

export function findLanAddress(): string | undefined {
  return Object.entries(os.networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses = []]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

export function isPortInUse(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = net.connect(port, '127.0.0.1', () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });
}

/** Does not keep the process alive, so that a server that fails to start ends the wait. */
export async function waitForPorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    while (!(await isPortInUse(port))) {
      await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
    }
  }
}
