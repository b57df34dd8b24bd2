import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table rate_tables (
      tax_year text not null,
      version integer not null check (version >= 1),
      content jsonb not null,
      primary key (tax_year, version)
    );
  `.execute(database);
}
