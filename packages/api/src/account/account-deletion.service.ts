import { Injectable, Logger } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { UsersRepository } from './users.repository.ts';

type AfterCommit = () => Promise<void> | void;

/** Runs before the user row is deleted. Effects outside the database go in the returned callback. */
export type AccountDeletionHandler = (transaction: Queryable, userId: string) => Promise<AfterCommit | void>;

@Injectable()
export class AccountDeletionService {
  private readonly logger = new Logger(AccountDeletionService.name);
  private readonly handlers: AccountDeletionHandler[] = [];

  constructor(
    private readonly database: Database,
    private readonly realtimeService: RealtimeService,
    private readonly usersRepository: UsersRepository,
  ) {}

  /** Registers clean-up that ON DELETE rules cannot express, such as counts and files. */
  registerHandler(handler: AccountDeletionHandler): void {
    this.handlers.push(handler);
  }

  async deleteAccount(userId: string): Promise<void> {
    const callbacks: (AfterCommit | void)[] = [];
    await this.database.runTransaction(async (transaction) => {
      await this.usersRepository.lockUser(transaction, userId);
      for (const handler of this.handlers) callbacks.push(await handler(transaction, userId));
      await this.usersRepository.deleteUser(transaction, userId);
    });
    this.realtimeService.disconnectUser(userId);

    // The deletion is committed, so a failed callback fails neither the request nor the other callbacks.
    for (const callback of callbacks) {
      try {
        await callback?.();
      } catch (error) {
        this.logger.error(`Clean-up after deleting user (${userId}) failed: ${(error as Error).stack}`);
      }
    }
  }
}
