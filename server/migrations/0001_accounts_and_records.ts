import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null,
      password_hash text,
      tax_band text not null default 'auto'
        check (tax_band in ('auto', 'basic', 'higher', 'additional')),
      other_income numeric(12, 2),
      company_planned boolean not null default false,
      is_scottish_taxpayer boolean not null default false,
      created_at timestamptz(3) not null default now(),
      -- The first profile edit wins over these defaults, whatever the device's clock reads.
      updated_at timestamptz(3) not null default 'epoch'
    );
    create unique index users_password_email on users (email) where password_hash is not null;

    create table platform_identities (
      provider text not null check (provider in ('apple', 'google')),
      subject text not null,
      user_id uuid not null unique references users on delete cascade,
      primary key (provider, subject)
    );

    create table refresh_token_families (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      current_token_hash text not null,
      expires_at timestamptz not null
    );
    create index on refresh_token_families (user_id);

    create table password_reset_codes (
      user_id uuid primary key references users on delete cascade,
      code_hash text not null unique,
      expires_at timestamptz not null
    );

    -- The layout that rate-limiter-flexible expects.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create table properties (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      address_line text not null,
      postcode text not null,
      type text not null check (type in ('flat', 'terraced', 'semi', 'detached')),
      bedrooms integer not null,
      floor_area_m2 double precision,
      purchase_date date not null,
      purchase_price numeric(12, 2) not null,
      purchase_costs numeric(12, 2) not null,
      improvement_costs numeric(12, 2) not null,
      deposit numeric(12, 2) not null,
      own_value numeric(12, 2),
      monthly_rent numeric(12, 2) not null,
      monthly_costs numeric(12, 2) not null,
      ownership text not null check (ownership in ('personal', 'company')),
      ownership_share_pct double precision not null,
      location_status text not null default 'pending'
        check (location_status in ('pending', 'located', 'notFound')),
      lat double precision,
      lng double precision,
      country text check (country in ('england', 'scotland', 'wales', 'northernIreland')),
      epc_band text check (epc_band in ('A', 'B', 'C', 'D', 'E', 'F', 'G')),
      created_at timestamptz(3) not null,
      updated_at timestamptz(3) not null,
      unique (user_id, created_at)
    );

    create table mortgages (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      property_id uuid not null references properties on delete cascade,
      lender text not null,
      balance numeric(12, 2) not null,
      balance_date date not null,
      rate_pct double precision not null,
      rate_type text not null check (rate_type in ('fixed', 'tracker', 'variable')),
      repayment boolean not null,
      term_end date not null,
      fix_end date,
      erc_pct_by_year double precision[] not null,
      follow_on_rate_pct double precision,
      updated_at timestamptz(3) not null
    );
    create index on mortgages (user_id);
    create index on mortgages (property_id);

    -- The ids of deleted properties and mortgages.
    create table tombstones (
      user_id uuid not null references users on delete cascade,
      record_id uuid not null,
      primary key (user_id, record_id)
    );
  `.execute(database);
}
