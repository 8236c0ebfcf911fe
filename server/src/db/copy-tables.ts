// Copies every table between two databases with the same migrations. Rows travel as JSON text, so no type is altered.
import { sql } from "drizzle-orm";
import { SetupError } from "../config/setup-error";
import type { Db } from "./types";

const BATCH_ROWS = 200;

const select = async <Row>(db: Db, query: Parameters<Db["execute"]>[0]) => (await db.execute(query)).rows as Row[];

/** Each table comes after those that it refers to. */
async function listTables(db: Db): Promise<string[]> {
  const tables = await select<{ name: string; parents: string[] }>(
    db,
    `select relname as name,
       array(select parent.relname::text from pg_constraint join pg_class parent on parent.oid = confrelid
             where conrelid = child.oid and confrelid <> child.oid) as parents
     from pg_class child where relnamespace = 'public'::regnamespace and relkind = 'r' order by relname`,
  );
  const parentsOf = new Map(tables.map(({ name, parents }) => [name, parents]));
  const withAncestors = (name: string): string[] => [...parentsOf.get(name)!.flatMap(withAncestors), name];
  return [...new Set(tables.flatMap(({ name }) => withAncestors(name)))];
}

/** The count of a table's rows, and the sum of their hashes, which does not depend on their order. */
async function summarise(db: Db, table: string) {
  const [summary] = await select<{ rows: number; hash: string | null }>(
    db,
    sql`select count(*)::int as rows, sum(('x' || left(md5(to_jsonb(t.*)::text), 15))::bit(60)::bigint)::text as hash
        from ${sql.identifier(table)} t`,
  );
  return summary!;
}

async function copyRows(source: Db, target: Db, table: string): Promise<void> {
  const name = sql.identifier(table);
  await source.execute(sql`declare moving cursor for select to_jsonb(t.*)::text as row from ${name} t`);
  for (;;) {
    const batch = await select<{ row: string }>(source, `fetch ${BATCH_ROWS} from moving`);
    if (batch.length === 0) break;
    const rows = `[${batch.map(({ row }) => row).join()}]`;
    await target.execute(sql`insert into ${name} overriding system value
      select * from jsonb_populate_recordset(null::${name}, ${rows})`);
  }
  await source.execute("close moving");
}

/** New rows must be numbered after the copied ones. */
async function copySequences(source: Db, target: Db): Promise<void> {
  const sequences = await select<{ name: string; value: string }>(
    source,
    "select sequencename as name, last_value as value from pg_sequences where schemaname = 'public' and last_value > 0",
  );
  for (const { name, value } of sequences) await target.execute(sql`select setval(quote_ident(${name}), ${value})`);
}

/** Both must be transactions. Returns each table's count of rows. */
export async function copyTables(source: Db, target: Db): Promise<Map<string, number>> {
  // A time is hashed as it is printed.
  for (const db of [source, target]) await db.execute("set local time zone 'UTC'");
  const counts = new Map<string, number>();
  for (const table of await listTables(source)) {
    await copyRows(source, target, table);
    const [original, copy] = [await summarise(source, table), await summarise(target, table)];
    if (original.rows !== copy.rows || original.hash !== copy.hash) {
      throw new SetupError(`The copy of the table ${table} differs from the original, so nothing was moved.`);
    }
    counts.set(table, original.rows);
  }
  await copySequences(source, target);
  return counts;
}
