import { Column, is, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { SQLiteSyncDialect } from 'drizzle-orm/sqlite-core';

const dialect = new SQLiteSyncDialect({ casing: 'snake_case' });

/**
 * Combines columns into one JSON column that is read as a `Row`. Without a JIT, JSON.parse is several times
 * faster than drizzle's mapping of each cell. Call it at module level, with expressions that bind no parameter.
 */
export function packColumns<Row>(columns: Record<keyof Row, SQLWrapper>): SQL<Row> {
  const properties = Object.entries<SQLWrapper>(columns).map(([name, column]) => {
    const expression = dialect.sqlToQuery(sql`${column}`).sql;
    const isBoolean = is(column, Column) && column.dataType === 'boolean';
    return `'${name}', ${isBoolean ? `json(iif(${expression}, 'true', 'false'))` : expression}`;
  });
  return sql.raw(`json_object(${properties.join(', ')})`).mapWith((json: string): Row => JSON.parse(json));
}
