import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Empty until an operator imports a postcode file. Coordinates are British National Grid.
    create table postcodes (
      postcode text collate "C" primary key,
      authority_code text,
      easting integer,
      northing integer
    );

    create table cache_entries (
      dataset text not null check (dataset in ('priceIndex', 'sales', 'floorAreas')),
      cache_key text not null,
      fetched_at timestamptz,
      has_failed boolean not null default false,
      primary key (dataset, cache_key)
    );

    create table price_index_series (
      id text primary key,
      region_name text not null,
      start_month text not null,
      values double precision[] not null,
      fetched_at timestamptz not null
    );

    create table comparable_sales (
      postcode_sector text not null,
      transaction_id text not null,
      postcode text not null,
      address text not null,
      type text not null check (type in ('flat', 'terraced', 'semi', 'detached')),
      date date not null,
      price numeric(12, 2) not null,
      floor_area_m2 double precision,
      is_floor_area_fetched boolean not null default false,
      primary key (postcode_sector, transaction_id)
    );

    create table valuations (
      property_id uuid primary key references properties on delete cascade,
      postcode_sector text not null,
      certificate_floor_area_m2 double precision,
      certificate_fetched_at timestamptz,
      has_certificate_failed boolean not null default false,
      price_index_series_id text,
      -- Null until the first calculation for the property's current address, type and floor area.
      result jsonb
    );
    create index on valuations (postcode_sector);
  `.execute(database);
}
