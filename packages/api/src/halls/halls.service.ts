import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { hasSameName } from './hall-matcher.ts';
import {
  HallsRepository,
  type ApprovedUpdate,
  type HallDetailRecord,
  type HallRecord,
} from './halls.repository.ts';
import type { Hall, HallDetail } from './halls.schemas.ts';

function createNotFoundError(hallId: string): ApiError {
  return new ApiError('not_found', `hallId (${hallId}) is not in the directory`);
}

@Injectable()
export class HallsService {
  constructor(private readonly hallsRepository: HallsRepository) {}

  async getHall(hallId: string): Promise<Hall> {
    const hall = await this.hallsRepository.findHall(hallId);
    if (!hall) throw createNotFoundError(hallId);
    return hall;
  }

  /** Throws hall_closed for a hall that has closed down. */
  async getOperatingHall(hallId: string): Promise<Hall> {
    const hall = await this.getHall(hallId);
    if (hall.isClosed) throw new ApiError('hall_closed', `Hall (${hallId}) is permanently closed`);
    return hall;
  }

  async getHallDetail(hallId: string): Promise<HallDetail> {
    const hall = (await this.listHallDetails([hallId])).at(0);
    if (!hall) throw createNotFoundError(hallId);
    return hall;
  }

  listHallDetails(hallIds: string[], transaction?: Queryable): Promise<HallDetailRecord[]> {
    return this.hallsRepository.listHallDetails(hallIds, transaction);
  }

  /** Until `transaction` ends, no other transaction changes a hall. */
  lockHalls(transaction: Queryable): Promise<void> {
    return this.hallsRepository.lockHalls(transaction);
  }

  /** Throws hall_already_listed when a hall of the same name operates nearby. */
  async validateUnlisted(newHall: Omit<HallRecord, 'id'>, transaction?: Queryable): Promise<void> {
    const neighbors = await this.hallsRepository.listNeighborHalls(newHall, transaction);
    const hallId = neighbors.find((hall) => hasSameName(hall, newHall))?.id;
    if (hallId)
      throw new ApiError('hall_already_listed', `name (${newHall.name}) matches hall (${hallId})`, {
        hallId,
      });
  }

  /** Returns the new hall's id. Call lockHalls first. */
  async addHall(transaction: Queryable, hall: Omit<HallRecord, 'id'>): Promise<string> {
    await this.validateUnlisted(hall, transaction);
    const id = `hall_${randomUUID()}`;
    await this.hallsRepository.upsertHalls(transaction, [{ ...hall, id }]);
    return id;
  }

  applyUpdate(transaction: Queryable, hallId: string, update: ApprovedUpdate): Promise<void> {
    return this.hallsRepository.applyUpdate(transaction, hallId, update);
  }
}
