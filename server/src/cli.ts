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
};

const usage = (name: string, { takes }: Command) => [name, ...takes].join(" ");

const [name = "", ...args] = process.argv.slice(2);
const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
try {
  if (!command) {
    const rows = Object.entries(COMMANDS).map((entry) => `  ${usage(...entry).padEnd(30)}${entry[1].does}`);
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
