import { Injectable } from '@nestjs/common';
import { Database, type Transaction } from '../database/database.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { UsersRepository } from './users.repository.ts';

/** Runs before the user row is deleted. */
export type AccountDeletionHandler = (transaction: Transaction, userId: string) => Promise<void>;

@Injectable()
export class AccountDeletionService {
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

  deleteAccount(userId: string): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      await this.usersRepository.lockUserForDeletion(transaction, userId);
      transaction.runAfterCommit(() => this.realtimeService.disconnectUser(userId));
      for (const handler of this.handlers) await handler(transaction, userId);
      await this.usersRepository.deleteUser(transaction, userId);
    });
  }
}
