import type { Db } from "./types";

/** For the queries that every request makes. Building and planning one costs more than running it. */
export function preparedOnce<Statement>(prepare: (db: Db) => Statement): (db: Db) => Statement {
  const statements = new WeakMap<object, Statement>();
  return (db) => {
    // Every transaction on one connection has the same session.
    const { session } = db._;
    const statement = statements.get(session) ?? prepare(db);
    statements.set(session, statement);
    return statement;
  };
}
