import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const limitSchema = z.coerce.number().int().positive();

export const databaseConfigSchema = z.object({ DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }) });

export const serverConfigSchema = databaseConfigSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  MEDIA_DIRECTORY: z.string().min(1),
  TRUST_PROXY: z.string().min(1).optional(),
  REQUEST_ADDRESS_MINUTE_LIMIT: limitSchema.default(6000),
  AI_CALLER_MINUTE_LIMIT: limitSchema.default(20),
  AI_CALLER_DAILY_LIMIT: limitSchema.default(300),
  AI_ADDRESS_MINUTE_LIMIT: limitSchema.default(400),
  AI_ADDRESS_DAILY_LIMIT: limitSchema.default(5000),
  AI_DAILY_LIMIT: limitSchema.default(20_000),
  AI_CALM_RESERVE_PERCENT: z.coerce.number().int().min(0).max(99).default(20),
  SIGN_IN_ADDRESS_HOURLY_LIMIT: limitSchema.default(300),
  SIGN_IN_EMAIL_HOURLY_LIMIT: limitSchema.default(5),
  SIGN_IN_EMAIL_DAILY_LIMIT: limitSchema.default(15),
  BLOCKED_WORDS_FILE: z.string().min(1).optional(),
  CONTACT_EMAIL: z.email().optional(),
});

export const llmConfigSchema = z.object({
  LLM_BASE_URL: httpUrlSchema,
  LLM_MODEL: z.string().min(1),
  LLM_API_KEY: z.string().min(1),
  LLM_PROVIDER_NAME: z.string().trim().min(1),
  LLM_MAX_OUTPUT_TOKENS: limitSchema.default(4096),
  LLM_REASONING_EFFORT: z.enum(['none', 'minimal', 'low', 'medium', 'high']).optional(),
});

export const mailConfigSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
});

export type MailConfig = z.infer<typeof mailConfigSchema>;
export type ServerConfig = z.infer<typeof serverConfigSchema>;
export type LlmConfig = z.infer<typeof llmConfigSchema>;

export const SERVER_CONFIG = Symbol('SERVER_CONFIG');

/** Throws an error that names each missing or invalid variable. Values are omitted: they may be secrets. */
export function parseConfig<Config>(schema: z.ZodType<Config>, environment: NodeJS.ProcessEnv): Config {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return environment[name] === undefined ? `${name} is not set` : `${name} is invalid: ${issue.message}`;
  });
  throw new Error(`Invalid configuration (see packages/api/.env.example):\n${problems.join('\n')}`);
}
