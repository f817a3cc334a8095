/** Tracks the work in progress on each record, so that deletion can abort it. */
export interface TaskRegistry {
  /** signal also aborts when task ends, which stops work that timed out. */
  runTask<Result>(
    id: string,
    task: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result>;
  abortTasks(id: string): void;
}

export const createTaskRegistry = (): TaskRegistry => {
  const idsByController = new Map<AbortController, string>();
  return {
    async runTask(id, task) {
      const controller = new AbortController();
      idsByController.set(controller, id);
      try {
        return await task(controller.signal);
      } finally {
        idsByController.delete(controller);
        controller.abort();
      }
    },
    abortTasks(id) {
      idsByController.forEach((taskId, controller) => {
        if (taskId === id) {
          controller.abort();
        }
      });
    },
  };
};
