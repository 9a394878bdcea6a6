import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../../database/database.ts';
import { ApiError } from '../../http/api-error.ts';
import type { HallFacts } from '../halls.repository.ts';
import { HallsService } from '../halls.service.ts';
import { HallSuggestionsRepository, type SuggestionRecord } from './hall-suggestions.repository.ts';
import type { HallChange, HallSuggestionList, NewHallChange } from './hall-suggestions.schemas.ts';
import { HallSuggestionsService } from './hall-suggestions.service.ts';

function createNotPendingError(suggestionId: string): ApiError {
  return new ApiError('not_found', `suggestionId (${suggestionId}) is not pending`);
}

function getHallId({ change }: SuggestionRecord): string | undefined {
  return change.kind === 'newHall' ? undefined : change.hallId;
}

function getFacts(change: HallChange): HallFacts {
  switch (change.kind) {
    case 'hours':
      return { hours: change };
    case 'machineCounts':
      return { slotCount: change.slotCount, pachinkoCount: change.pachinkoCount };
    case 'installedModels':
      return { installedModels: change.installedModels };
    case 'position':
      return { position: change };
    case 'closure':
      return { isClosed: change.isClosed };
    case 'newHall':
      return { isClosed: false, position: change.accuracyM === null ? undefined : change };
  }
}

@Injectable()
export class SuggestionReviewService {
  constructor(
    private readonly database: Database,
    private readonly hallsService: HallsService,
    private readonly hallSuggestionsRepository: HallSuggestionsRepository,
    private readonly hallSuggestionsService: HallSuggestionsService,
  ) {}

  /** Lists the oldest first. */
  async listSuggestions(cursor: string | undefined): Promise<HallSuggestionList> {
    const { items, nextCursor } = await this.hallSuggestionsRepository.listSuggestions(cursor);
    const halls = await this.hallsService.listHallDetails(items.flatMap((row) => getHallId(row) ?? []));
    return {
      items: items.map((row) => ({ ...row, hall: halls.find(({ id }) => id === getHallId(row)) ?? null })),
      nextCursor,
    };
  }

  async approveSuggestion(suggestionId: string): Promise<void> {
    const suggestion = await this.hallSuggestionsRepository.findSuggestion(suggestionId);
    if (!suggestion) throw createNotPendingError(suggestionId);
    const { change, observedOn } = suggestion;
    // The hall may have been added since it was suggested.
    if (change.kind === 'newHall') await this.hallSuggestionsService.validateNewHall(change);

    await this.database.runTransaction(async (transaction) => {
      await this.closeSuggestion(transaction, suggestionId);
      const hallId = change.kind === 'newHall' ? await this.addHall(transaction, change) : change.hallId;
      await this.hallsService.confirmFacts(transaction, hallId, getFacts(change), observedOn);
    });
  }

  rejectSuggestion(suggestionId: string): Promise<void> {
    return this.closeSuggestion(this.database, suggestionId);
  }

  private async closeSuggestion(queryable: Queryable, suggestionId: string): Promise<void> {
    if (!(await this.hallSuggestionsRepository.deleteSuggestion(queryable, suggestionId)))
      throw createNotPendingError(suggestionId);
  }

  /** Returns the new hall's id. */
  private addHall(
    transaction: Queryable,
    { name, prefecture, address, lat, lng, accuracyM }: NewHallChange,
  ): Promise<string> {
    return this.hallsService.addHall(transaction, {
      name,
      prefecture,
      address,
      lat,
      lng,
      openTime: null,
      closeTime: null,
      slotCount: null,
      pachinkoCount: null,
      isLocationApproximate: accuracyM === null,
      source: 'member',
    });
  }
}
