import { Column, is, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { SQLiteSyncDialect } from 'drizzle-orm/sqlite-core';

const dialect = new SQLiteSyncDialect({ casing: 'snake_case' });

/** Makes a condition read as true or false, where SQLite would give 1 or 0. */
export function toJsonBoolean(condition: SQLWrapper): SQL {
  return sql`json(iif(${condition}, 'true', 'false'))`;
}

/**
 * Combines columns into one JSON column that is read as a `Row`. Without a JIT, JSON.parse is several times
 * faster than drizzle's mapping of each cell. Call it at module level, with expressions that bind no parameter.
 */
export function packColumns<Row>(columns: Record<keyof Row, SQLWrapper>): SQL<Row> {
  const properties = Object.entries<SQLWrapper>(columns).map(([name, column]) => {
    const isBoolean = is(column, Column) && column.dataType === 'boolean';
    return `'${name}', ${dialect.sqlToQuery(isBoolean ? toJsonBoolean(column) : sql`${column}`).sql}`;
  });
  return sql.raw(`json_object(${properties.join(', ')})`).mapWith((json: string): Row => JSON.parse(json));
}
