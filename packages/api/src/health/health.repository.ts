import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';

@Injectable()
export class HealthRepository {
  constructor(private readonly database: Database) {}

  isDatabaseReachable(): Promise<boolean> {
    return this.database.query('SELECT 1').then(
      () => true,
      () => false,
    );
  }
}
