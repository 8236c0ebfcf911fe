import { SetupError } from "./config/setup-error";

interface Command {
  /** One in brackets is optional. */
  takes: string[];
  does: string;
  /** Each command loads only its own code. */
  run(args: string[]): Promise<void>;
}

const COMMANDS: Record<string, Command> = {
  serve: {
    takes: [],
    does: "run the API, mail and workers",
    run: async () => (await import("./commands/serve")).serve(),
  },
  "send-mail": {
    takes: ["ADDRESS", "FILE"],
    does: "mail a PDF, a picture or an .eml to a local inbox address",
    run: async ([address = "", file = ""]) => (await import("./commands/send-mail")).sendMail(address, file),
  },
  "sign-in-code": {
    takes: ["[EMAIL]"],
    does: "print one person's sign-in code, or the invitation",
    run: async ([email]) => (await import("./commands/accounts")).printSignInCode(email),
  },
  "link-account": {
    takes: ["EMAIL", "SUBJECT"],
    does: "move a local account to an identity at OIDC_ISSUER",
    run: async ([email = "", subject = ""]) => (await import("./commands/accounts")).link(email, subject),
  },
  backup: {
    takes: ["FILE"],
    does: "save the embedded database, files and key as one archive",
    run: async ([file = ""]) => (await import("./commands/backup")).backUp(file),
  },
  restore: {
    takes: ["FILE"],
    does: "unpack a backup into an empty DATA_DIR",
    run: async ([file = ""]) => (await import("./commands/backup")).restore(file),
  },
  move: {
    takes: [],
    does: "copy the embedded database to DATABASE_URL, and its files to S3_BUCKET",
    run: async () => (await import("./commands/move")).move(),
  },
  "ai-stand-in": {
    takes: ["[DELAY_MS|FAILURE]"],
    does: "run a pretend AI provider that prints what it is sent",
    run: async ([behaviour]) => (await import("./commands/ai-stand-in")).runAiStandIn(behaviour),
  },
};

const usage = (name: string, { takes }: Command) => [name, ...takes].join(" ");

const [name = "", ...args] = process.argv.slice(2);
const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
try {
  if (!command) {
    const rows = Object.entries(COMMANDS).map((entry) => `  ${usage(...entry).padEnd(33)}${entry[1].does}`);
    throw new SetupError(["Commands:", ...rows].join("\n"));
  }
  const required = command.takes.filter((argument) => !argument.startsWith("["));
  if (args.length < required.length || args.length > command.takes.length) {
    throw new SetupError(`Usage: ${usage(name, command)}`);
  }
  await command.run(args);
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
