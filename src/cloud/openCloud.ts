import type { Device } from '../device/Device';
import { openConnection, type Connection } from './connection';
import { createSignInGate, type SignInGate } from './signInGate';

export interface Cloud {
  connection: Connection;
  gate: SignInGate;
  start(): () => void;
}

export async function openCloud(
  device: Device,
  { language }: { language(): string },
): Promise<Cloud> {
  const connection = await openConnection(device, language);
  return {
    connection,
    gate: createSignInGate(connection),
    start: connection.watchNetwork,
  };
}
