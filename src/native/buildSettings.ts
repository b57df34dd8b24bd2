import {z} from 'zod';

declare const process: {env: Record<string, string | undefined>};

const httpsUrlSchema = z.url({protocol: /^https$/, error: 'Expected an https:// URL'});

const buildSettingsSchema = z.object({
  QUOIN_API_URL: httpsUrlSchema,
  QUOIN_TERMS_URL: httpsUrlSchema,
  QUOIN_PRIVACY_URL: httpsUrlSchema,
  // A secret token (sk.) must never reach a bundle, from which anyone can read it.
  QUOIN_MAPBOX_TOKEN: z.string().startsWith('pk.', 'Expected a public Mapbox token (pk.)'),
  QUOIN_GOOGLE_CLIENT_ID: z
    .string()
    .endsWith('.apps.googleusercontent.com', 'Expected an OAuth web client id'),
});

export type BuildSettings = z.infer<typeof buildSettingsSchema>;
type BuildEnvironment = Record<keyof BuildSettings, string | undefined>;

/** Babel replaces each expression with the variable's value when Metro builds the bundle. */
export function getBuildEnvironment(): BuildEnvironment {
  return {
    QUOIN_API_URL: process.env.QUOIN_API_URL,
    QUOIN_TERMS_URL: process.env.QUOIN_TERMS_URL,
    QUOIN_PRIVACY_URL: process.env.QUOIN_PRIVACY_URL,
    QUOIN_MAPBOX_TOKEN: process.env.QUOIN_MAPBOX_TOKEN,
    QUOIN_GOOGLE_CLIENT_ID: process.env.QUOIN_GOOGLE_CLIENT_ID,
  };
}

export function parseBuildSettings(environment: BuildEnvironment): BuildSettings {
  const result = buildSettingsSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid build settings:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
