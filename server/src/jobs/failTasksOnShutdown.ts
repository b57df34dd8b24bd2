import {once} from 'node:events';
import type {JobHelpers, Task, TaskList} from 'graphile-worker';

async function rejectOnAbort(abortSignal: AbortSignal, listenerSignal: AbortSignal): Promise<void> {
  await once(abortSignal, 'abort', {signal: listenerSignal});
  throw new Error('The job was interrupted by a shutdown');
}

async function runUntilAborted(task: Task, payload: unknown, helpers: JobHelpers): Promise<void> {
  const listenerController = new AbortController();
  try {
    await Promise.race([
      task(payload, helpers),
      rejectOnAbort(helpers.abortSignal, listenerController.signal),
    ]);
  } finally {
    listenerController.abort();
  }
}

/**
 * The runner aborts `abortSignal` five seconds into a shutdown. A job that fails then is retried by
 * another replica, whereas one that dies with its process blocks its queue until the job timeout.
 */
export function failTasksOnShutdown(tasks: TaskList): TaskList {
  const abortableTasks: TaskList = {};
  for (const [name, task] of Object.entries(tasks)) {
    abortableTasks[name] = task && ((payload, helpers) => runUntilAborted(task, payload, helpers));
  }
  return abortableTasks;
}
