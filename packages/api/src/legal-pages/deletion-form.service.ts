import { Injectable } from '@nestjs/common';
import { isValidEmail, normalizeEmail, type Language } from '@rokuscope/shared';
import { z } from 'zod';
import { AccountDeletionService } from '../account/account-deletion.service.ts';
import { AccountsService } from '../account/accounts.service.ts';
import { AuthService } from '../account/auth/auth.service.ts';
import { ApiError } from '../http/api-error.ts';
import type { ErrorCode } from '../http/error-codes.ts';
import type { Caller } from '../rate-limits/caller.ts';
import type { DELETION_TEMPLATES } from './legal-pages.templates.ts';
import type { TextKey } from './legal-pages.texts.ts';

const fieldSchema = z.string().max(1000);

/**
 * Accepts an invalid email or code, so that submitForm can answer with an HTML page instead of a JSON error. `code`
 * is absent in the first step.
 */
export const deletionFormSchema = z.object({
  email: fieldSchema.overwrite(normalizeEmail),
  code: fieldSchema.overwrite((code) => code.normalize('NFKC').replace(/\s/g, '')).optional(),
});

export type DeletionForm = z.infer<typeof deletionFormSchema>;

type FormPage = { step: keyof typeof DELETION_TEMPLATES; errorKey?: TextKey };

type FormResult = FormPage & { status: number; retryAfterMinutes?: number };

const PAGES_BY_ERROR_CODE: Partial<Record<ErrorCode, FormPage>> = {
  code_invalid: { step: 'code', errorKey: 'codeInvalid' },
  code_expired: { step: 'email', errorKey: 'codeExpired' },
  code_locked: { step: 'email', errorKey: 'codeExpired' },
  mail_unavailable: { step: 'email', errorKey: 'mailUnavailable' },
  rate_limited: { step: 'email', errorKey: 'rateLimited' },
};

@Injectable()
export class DeletionFormService {
  constructor(
    private readonly accountDeletionService: AccountDeletionService,
    private readonly accountsService: AccountsService,
    private readonly authService: AuthService,
  ) {}

  async submitForm({ email, code }: DeletionForm, lang: Language, caller: Caller): Promise<FormResult> {
    if (!isValidEmail(email)) return { status: 400, step: 'email', errorKey: 'emailInvalid' };
    try {
      if (code !== undefined) return await this.confirmDeletion(email, code, caller);
      await this.authService.requestCode({ email, lang }, 'accountDeletion', caller);
      return { status: 200, step: 'code' };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const page = PAGES_BY_ERROR_CODE[error.code];
      if (!page) throw error;
      const retryAfterMinutes = Math.ceil(Number(error.details?.retryAfterSeconds ?? 0) / 60);
      return { ...page, status: error.status, retryAfterMinutes };
    }
  }

  /** Reveals whether the account exists only after the code has proved access to the mailbox. */
  private async confirmDeletion(email: string, code: string, caller: Caller): Promise<FormResult> {
    await this.authService.redeemCode({ email, code }, caller);
    const user = await this.accountsService.findUser(email);
    if (!user) return { status: 404, step: 'email', errorKey: 'noAccount' };
    await this.accountDeletionService.deleteAccount(user.id);
    return { status: 200, step: 'deleted' };
  }
}
