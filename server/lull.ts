import { offerSamples } from './catalogue/samples';
import type { Context } from './context';
import { rehearse } from './engine/rehearsal';

const LULL_MS = 10_000;

/** Does what can be done ahead of shoppers in the first lull, so as not to slow start-up or a try-on. Answers the way to call that off. */
export function prepareInLull(context: Context): () => void {
  const timer = setInterval(() => {
    if (context.engine.idleFor() < LULL_MS) return;
    clearInterval(timer);
    // Whatever fails here is tried again, and reported, when a shopper asks for it.
    rehearse(context.engine)
      .then(() => offerSamples(context))
      .catch(() => {});
  }, 1000);
  return () => clearInterval(timer);
}
