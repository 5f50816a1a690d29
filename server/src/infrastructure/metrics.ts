import { Counter, Histogram, Registry } from 'prom-client';

const REQUEST_BUCKETS_SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10];
const PUSH_BUCKETS_SECONDS = [1, 2, 5, 10, 30, 60, 300, 900, 3600];

export type MetricSamples = Awaited<ReturnType<Registry['getMetricsAsJSON']>>;

/** What one thread has counted. A label's value is a name from the code, never from a request. */
export interface Metrics {
  registry: Registry;
  requestDuration: Histogram<'method' | 'route' | 'status'>;
  feedRecords: Counter<'stream' | 'outcome'>;
  pushResults: Counter<'platform' | 'result'>;
  eventToPush: Histogram<'platform' | 'type'>;
  jobFailures: Counter<'name'>;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requestDuration: new Histogram({
      name: 'balam_http_request_duration_seconds',
      help: 'Time from a request to its response, by route pattern',
      labelNames: ['method', 'route', 'status'],
      buckets: REQUEST_BUCKETS_SECONDS,
      registers,
    }),
    feedRecords: new Counter({
      name: 'balam_feed_records_total',
      help: 'Feed records by outcome. A CONFLICT in the balances stream is a balance conflict',
      labelNames: ['stream', 'outcome'],
      registers,
    }),
    pushResults: new Counter({
      name: 'balam_push_results_total',
      help: 'Attempts to send a push, by the answer of its platform',
      labelNames: ['platform', 'result'],
      registers,
    }),
    eventToPush: new Histogram({
      name: 'balam_event_to_push_seconds',
      help: "Time from an event, to the second on the operator's clock, until its push was accepted",
      labelNames: ['platform', 'type'],
      buckets: PUSH_BUCKETS_SECONDS,
      registers,
    }),
    jobFailures: new Counter({
      name: 'balam_job_failures_total',
      help: 'Runs of a scheduled job that failed',
      labelNames: ['name'],
      registers,
    }),
  };
}
