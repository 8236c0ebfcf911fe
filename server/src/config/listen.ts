import { once } from "node:events";
import type { AddressInfo, Server } from "node:net";
import { SetupError } from "./setup-error";

/** Starts listening and gives the port. `portSetting` is what the operator should change when that fails. */
export async function listen(server: Server, host: string, port: number, portSetting: string): Promise<number> {
  try {
    await once(server.listen(port, host), "listening");
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      code === "EADDRINUSE"
        ? `Port ${port} is in use: stop the program that holds it, or set ${portSetting} to another.`
        : `Cannot listen on ${host} port ${port} (${code}): check HOST and ${portSetting}.`,
    );
  }
  return (server.address() as AddressInfo).port;
}
