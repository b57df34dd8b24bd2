import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table subscriptions (
      user_id uuid not null references users on delete cascade,
      platform text not null check (platform in ('ios', 'android')),
      store_token text not null,
      tier text not null check (tier in ('starter', 'standard', 'pro')),
      status text not null check (status in ('active', 'grace', 'cancelled', 'expired')),
      expires_at timestamptz(3) not null,
      checked_at timestamptz(3) not null,
      next_check_at timestamptz(3),
      primary key (user_id, platform)
    );
    create index on subscriptions (next_check_at);

    create table store_token_claims (
      platform text not null check (platform in ('ios', 'android')),
      store_token text not null,
      user_id uuid not null references users on delete cascade,
      is_replaced boolean not null,
      primary key (platform, store_token)
    );
    create index on store_token_claims (user_id);
  `.execute(database);
}
