import { Injectable } from '@nestjs/common';
import { DAY_MS, resolveInstalledModels, type MachineModel } from '@rokuscope/shared';
import { Clock } from '../../adapters/clock.ts';
import { Database, type Queryable } from '../../database/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { ModelsService } from '../../models/models.service.ts';
import { NotificationsService } from '../../notifications/notifications.service.ts';
import type { HallDetailRecord } from '../halls.repository.ts';
import { HallsService } from '../halls.service.ts';
import { convertToHallRecord, getHallId, resolveChangeModels } from './hall-change.ts';
import {
  HallSuggestionsRepository,
  type DecisionRecord,
  type SuggestionRecord,
} from './hall-suggestions.repository.ts';
import type { HallSuggestion, HallSuggestionList } from './hall-suggestions.schemas.ts';
import { planUpdate } from './plan-update.ts';

const DECISION_RETENTION_MS = 30 * DAY_MS;

function createNotPendingError(suggestionId: string): ApiError {
  return new ApiError('not_found', `suggestionId (${suggestionId}) is not pending`);
}

/** The catalogue may have gained a model since the suggestion was stored. */
function resolveModels(suggestion: SuggestionRecord, models: MachineModel[]): SuggestionRecord {
  return { ...suggestion, change: resolveChangeModels(suggestion.change, models) };
}

function describeSuggestion(
  suggestion: SuggestionRecord,
  hall: HallDetailRecord | undefined,
  models: MachineModel[],
): HallSuggestion {
  const { id, observedOn, change } = suggestion;
  const plan = hall && planUpdate(suggestion, hall, models);
  return {
    id,
    observedOn,
    change,
    hall: hall ?? null,
    mergedModels: plan?.update.installedModels ?? null,
    isOutdated: hall !== undefined && plan === undefined,
  };
}

@Injectable()
export class SuggestionReviewService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly hallsService: HallsService,
    private readonly hallSuggestionsRepository: HallSuggestionsRepository,
    private readonly modelsService: ModelsService,
    private readonly notificationsService: NotificationsService,
  ) {}

  /** Lists the oldest first. */
  async listSuggestions(cursor: string | undefined): Promise<HallSuggestionList> {
    const { items, nextCursor } = await this.hallSuggestionsRepository.listPendingSuggestions(cursor);
    const models = await this.modelsService.listModels();
    const halls = await this.listHalls(
      items.flatMap(({ change }) => getHallId(change) ?? []),
      models,
    );
    return {
      items: items.map((suggestion) =>
        describeSuggestion(
          resolveModels(suggestion, models),
          halls.find(({ id }) => id === getHallId(suggestion.change)),
          models,
        ),
      ),
      nextCursor,
    };
  }

  /** lockHalls serialises approvals, so that each merges into the result of the previous one. */
  async approveSuggestion(suggestionId: string): Promise<void> {
    const models = await this.modelsService.listModels();
    await this.decideSuggestion(suggestionId, 'approved', async (transaction, suggestion) => {
      await this.hallsService.lockHalls(transaction);
      const { change } = suggestion;
      const hallId =
        change.kind === 'newHall'
          ? await this.hallsService.addHall(transaction, convertToHallRecord(change))
          : change.hallId;
      const [hall] = await this.listHalls([hallId], models, transaction);
      const plan = planUpdate(resolveModels(suggestion, models), hall, models);
      if (plan) await this.hallsService.applyUpdate(transaction, hallId, plan);
      return hallId;
    });
  }

  rejectSuggestion(suggestionId: string): Promise<void> {
    return this.decideSuggestion(suggestionId, 'rejected', async (_, { change }) => getHallId(change));
  }

  /** `applyDecision` returns the id of the hall that the suggestion is about, if it is listed. */
  private async decideSuggestion(
    suggestionId: string,
    status: DecisionRecord['status'],
    applyDecision: (transaction: Queryable, suggestion: SuggestionRecord) => Promise<string | null>,
  ): Promise<void> {
    const suggestion = await this.hallSuggestionsRepository.findPendingSuggestion(suggestionId);
    if (!suggestion) throw createNotPendingError(suggestionId);
    const expiresAt = new Date(this.clock.getCurrentDate().getTime() + DECISION_RETENTION_MS);

    await this.database.runMemberTransaction([suggestion.userId], async (transaction) => {
      if (!(await this.hallSuggestionsRepository.lockPendingSuggestion(transaction, suggestionId)))
        throw createNotPendingError(suggestionId);
      const hallId = await applyDecision(transaction, suggestion);
      const decision = { status, hallId, expiresAt };
      const hallName = await this.hallSuggestionsRepository.storeDecision(
        transaction,
        suggestionId,
        decision,
      );
      await this.notificationsService.notifyUser(transaction, suggestion.userId, {
        type: 'suggestionDecided',
        suggestionId,
        decision: status,
        hallId,
        hallName,
      });
    });
  }

  private async listHalls(
    hallIds: string[],
    models: MachineModel[],
    transaction?: Queryable,
  ): Promise<HallDetailRecord[]> {
    const halls = await this.hallsService.listHallDetails(hallIds, transaction);
    return halls.map((hall) => ({
      ...hall,
      installedModels: resolveInstalledModels(hall.installedModels, models),
    }));
  }
}
