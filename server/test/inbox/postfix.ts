// A throwaway Postfix, as the user's own mail provider. It listens on loopback, looks nothing up in DNS, and can deliver
// only to the two loopback ports that it is given.
import { execFile } from "node:child_process";
import { chmodSync, mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";
import { freePort, temporaryFolder } from "../support/environment";

const SERVICES = `
cleanup   unix       n - n - 0 cleanup
qmgr      unix       n - n 1 1 qmgr
rewrite   unix       - - n - - trivial-rewrite
bounce    unix       - - n - 0 bounce
defer     unix       - - n - 0 bounce
trace     unix       - - n - 0 bounce
flush     unix       n - n - 0 flush
proxymap  unix       - - n - - proxymap
smtp      unix       - - n - - smtp
error     unix       - - n - - error
retry     unix       - - n - - error
anvil     unix       - - n - 1 anvil
scache    unix       - - n - 1 scache
postlog   unix-dgram n - n - 1 postlogd
`;

/** Mail for `inbox.domain` goes to `inbox.port`, and all else to `otherPort`. `forwards` maps mailboxes to addresses. */
export async function startPostfix({ inbox, otherPort, forwards }) {
  const folder = temporaryFolder();
  const port = await freePort();
  const elsewhere = `smtp:[127.0.0.1]:${otherPort}`;
  const aliases = Object.entries(forwards).map(([mailbox, address]) => `${mailbox}=${address}`);
  const settings = {
    compatibility_level: "3.6",
    queue_directory: join(folder, "queue"),
    data_directory: join(folder, "data"),
    maillog_file_prefixes: folder,
    maillog_file: join(folder, "log"),
    myhostname: "relay.example",
    inet_interfaces: "127.0.0.1",
    inet_protocols: "ipv4",
    mynetworks: "127.0.0.1/32",
    mydestination: "",
    alias_maps: "",
    smtpd_peername_lookup: "no",
    smtp_dns_support_level: "disabled",
    default_transport: elsewhere,
    relay_transport: elsewhere,
    local_transport: elsewhere,
    virtual_transport: elsewhere,
    transport_maps: `inline:{ ${inbox.domain}=smtp:[127.0.0.1]:${inbox.port} }`,
    virtual_alias_maps: `inline:{ ${aliases.join(", ")} }`,
    virtual_alias_domains: "",
    queue_run_delay: "1s",
    minimal_backoff_time: "1s",
    maximal_backoff_time: "2s",
  };
  const config = join(folder, "config");
  chmodSync(folder, 0o755);
  for (const path of [config, settings.queue_directory]) mkdirSync(path);
  const lines = Object.entries(settings).map(([name, value]) => `${name} = ${value}\n`);
  writeFileSync(join(config, "main.cf"), lines.join(""));
  writeFileSync(join(config, "master.cf"), `127.0.0.1:${port} inet n - n - - smtpd${SERVICES}`);

  const postfix = (command) => promisify(execFile)("postfix", ["-c", config, command]);
  await postfix("start");
  return {
    smtpPort: port,
    log: () => readFileSync(settings.maillog_file, "utf8"),
    close: () => postfix("stop").then(() => rmSync(folder, { recursive: true, force: true })),
  };
}
