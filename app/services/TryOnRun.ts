import { Refusal, TryOn, type Category, type Garment } from '@tryon/contract';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { isPassing } from '../utils/errors';
import { request } from './api';
import { changeGarment, createGarment } from './garments';
import type { Order } from './orders';
import { localPicture } from './pictureCache';
import { queryClient, refresh } from './queryClient';

const WAIT_SECONDS = 25;
const RECONNECT_MS = 1000;

export type Step =
  | { name: 'reading' | 'choosing' | 'cancelled' }
  | { name: 'generating'; interruption?: unknown }
  /** `free` is false where the answer was lost, and so a job may exist. */
  | { name: 'failed'; error: unknown; free: boolean }
  | { name: 'succeeded'; tryOnId: string };

export interface RunState {
  step: Step;
  garments: Garment[];
  tryOn?: TryOn;
}

export const isRunning = ({ status }: TryOn): boolean => status === 'queued' || status === 'generating';

/** Takes one try-on from an order, or from a job that the server already has, to its end. */
export class TryOnRun {
  readonly store = createStore<RunState>(() => ({ step: { name: 'generating' }, garments: [] }));
  private attempt = new AbortController();
  private submission?: Promise<TryOn>;

  constructor(
    private order: Order | undefined,
    private tryOnId: string | undefined,
  ) {}

  /** Also the Retry: it goes on from the step that failed. With a category, the garment is first read as that. */
  async start(category?: Category): Promise<void> {
    this.attempt.abort();
    const { signal } = (this.attempt = new AbortController());
    try {
      if (!this.tryOnId && this.order) {
        if (!(await this.prepareGarments(this.order, category, signal)) || signal.aborted) return;
        await this.submit(this.order);
      }
      await this.follow(signal);
    } catch (error) {
      const free = !this.tryOnId && (!this.submission || !isPassing(error));
      if (!signal.aborted) this.store.setState({ step: { name: 'failed', error, free } });
    }
  }

  /** Stops the job on the server too. If it ended first, that outcome stands. Throws when the server cannot be told. */
  async cancel(): Promise<void> {
    this.stopFollowing();
    await this.submission?.catch(() => undefined);
    if (!this.tryOnId) return this.store.setState({ step: { name: 'cancelled' } });
    this.finish(await request(TryOn, `/tryons/${this.tryOnId}/cancel`, { method: 'POST' }));
  }

  stopFollowing(): void {
    this.attempt.abort();
  }

  /** False when the shopper has to say first which garment of the picture is meant. */
  private async prepareGarments(
    { wear }: Order,
    category: Category | undefined,
    signal: AbortSignal,
  ): Promise<boolean> {
    const [known] = this.store.getState().garments;
    if (known && category && category !== known.category) {
      this.store.setState({ step: { name: 'reading' } });
      this.store.setState({ garments: [await changeGarment(known.id, { category })] });
    }
    if (known) return true;
    if ('garments' in wear) {
      this.store.setState({ garments: wear.garments });
      return true;
    }
    this.store.setState({ step: { name: 'reading' } });
    const garment = await createGarment(wear, false, signal);
    // A found product is one known garment, and is promised in one tap.
    const ambiguous = garment.alternatives.length > 0 && !('hit' in wear);
    this.store.setState({ garments: [garment], ...(ambiguous && { step: { name: 'choosing' } }) });
    return !ambiguous;
  }

  /** Never aborted: Cancel needs the job's id from this answer. */
  private submit({ id, quality, bodyPhotoId }: Order): Promise<TryOn> {
    this.store.setState({ step: { name: 'generating' } });
    const body = { garmentIds: this.store.getState().garments.map((garment) => garment.id), quality, bodyPhotoId };
    const answer = request(TryOn, '/tryons', { method: 'POST', body, headers: { 'idempotency-key': id } });
    return (this.submission = answer.then((tryOn) => {
      this.tryOnId = tryOn.id;
      this.store.setState({ tryOn });
      localPicture(tryOn.beforeUrl).catch(() => undefined);
      return tryOn;
    }));
  }

  /** The job goes on without us, so a lost connection is waited out and never reported as a failure. */
  private async follow(signal: AbortSignal): Promise<void> {
    const path = `/tryons/${encodeURIComponent(this.tryOnId ?? '')}`;
    let wait = this.store.getState().tryOn ? WAIT_SECONDS : 0;
    while (!signal.aborted) {
      try {
        const tryOn = await request(TryOn, path, { query: { wait }, signal });
        if (!isRunning(tryOn)) return this.finish(tryOn);
        this.store.setState({ tryOn, garments: tryOn.garments, step: { name: 'generating' } });
        wait = WAIT_SECONDS;
      } catch (error) {
        if (signal.aborted || !isPassing(error)) throw error;
        this.store.setState({ step: { name: 'generating', interruption: error } });
        await new Promise((resolve) => setTimeout(resolve, RECONNECT_MS));
        wait = 0;
      }
    }
  }

  private finish(tryOn: TryOn): void {
    const { id, status, errorCode, resultUrl, garments, quality } = tryOn;
    if (resultUrl) localPicture(resultUrl).catch(() => undefined);
    queryClient.setQueryData(['tryOn', id], tryOn);
    refresh('credits', 'history');

    // This job is over, so a retry is a new order.
    this.order = { id: randomUUID(), wear: { garments }, quality, bodyPhotoId: this.order?.bodyPhotoId };
    this.tryOnId = this.submission = undefined;

    const error = new Refusal(errorCode ?? 'engine_failed', `The try-on ${status}`);
    const unmade: Step = status === 'cancelled' ? { name: 'cancelled' } : { name: 'failed', error, free: true };
    this.store.setState({
      tryOn,
      garments,
      step: status === 'succeeded' ? { name: 'succeeded', tryOnId: id } : unmade,
    });
  }
}
