import type {CronItem, TaskList} from 'graphile-worker';
import {z} from 'zod';
import type {Dependencies} from '../dependencies.js';
import {SEND_RESET_CODE_TASK, sendResetCode} from './passwordReset.js';

const DELETE_EXPIRED_TOKENS_TASK = 'deleteExpiredTokens';
const resetPayloadSchema = z.object({userId: z.uuid().nullable()});

export const AUTH_CRON_ITEMS: CronItem[] = [
  {task: DELETE_EXPIRED_TOKENS_TASK, match: '30 3 * * *'},
];

export function createAuthTasks(dependencies: Dependencies): TaskList {
  const {database, clock} = dependencies;
  return {
    async [SEND_RESET_CODE_TASK](payload) {
      const {userId} = resetPayloadSchema.parse(payload);
      if (userId !== null) {
        await sendResetCode(dependencies, userId);
      }
    },
    async [DELETE_EXPIRED_TOKENS_TASK]() {
      await database.deleteFrom('refreshTokenFamilies').where('expiresAt', '<', clock()).execute();
      await database.deleteFrom('passwordResetCodes').where('expiresAt', '<', clock()).execute();
    },
  };
}
