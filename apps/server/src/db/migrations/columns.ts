import type { ColumnDefinitionBuilder } from 'kysely';

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const primary: Column = (column) => column.primaryKey().notNull();
export const required: Column = (column) => column.notNull();
export const unique: Column = (column) => column.notNull().unique();

/** A row that is deleted with its parent. */
export function childOf(table: string): Column {
  return (column) => column.notNull().references(`${table}.id`).onDelete('cascade');
}
