import { networkInterfaces } from 'node:os';
import getPort from 'get-port';
import { LOOPBACK_HOST } from './httpApps.ts';
import { SetupError } from './setupError.ts';

const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|veth|virbr|vbox|vmnet|utun|tun|wg)/i;

/** Returns this machine's address on the local network, or loopback when it has none. */
export function findLanAddress(): string {
  const addresses = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, interfaceAddresses]) => interfaceAddresses ?? []);
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ??
    LOOPBACK_HOST
  );
}

export async function assertPortsFree(portsByVariable: Record<string, number>): Promise<void> {
  for (const [variable, port] of Object.entries(portsByVariable)) {
    if ((await getPort({ port })) !== port) {
      throw new SetupError(`Port ${port} is in use. Free it, or set ${variable} to another port.`);
    }
  }
}
