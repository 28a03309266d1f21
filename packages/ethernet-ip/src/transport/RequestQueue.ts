/**
 * In order of precedence. `read` is a read that the user waits for, `query` a status or data type request, `poll`
 * a packet of a poll cycle, and `listing` a part of a long transfer.
 */
const PRIORITIES = ['write', 'read', 'query', 'poll', 'listing'] as const;

export type Priority = (typeof PRIORITIES)[number];

/** A priority queue that is first-in, first-out within each priority. */
export class RequestQueue<Request extends { priority: Priority }> {
  private readonly queues = PRIORITIES.map((): Request[] => []);

  enqueue(request: Request): void {
    this.queues[PRIORITIES.indexOf(request.priority)]?.push(request);
  }

  dequeue(isEligible: (request: Request) => boolean): Request | undefined {
    for (const queue of this.queues) {
      const index = queue.findIndex(isEligible);
      if (index >= 0) return queue.splice(index, 1)[0];
    }
    return undefined;
  }

  /** Removes and returns the requests of one priority, or all of them. */
  drain(priority?: Priority): Request[] {
    return this.queues.flatMap((queue, index) =>
      !priority || PRIORITIES[index] === priority ? queue.splice(0) : [],
    );
  }
}
