import type { ModelConfig } from '../config';
import { MINUTE } from '../time';
import { chat } from './chatApi';

/** Ollama unloads a model after five idle minutes. */
const WAKE_EVERY_MS = 4 * MINUTE;
const LONGEST_LOAD_MS = 10 * MINUTE;
const ONE_TOKEN = { messages: [{ role: 'user', content: 'Hi' }], max_tokens: 1 };

export interface ModelKeeper {
  wake: () => void;
  stop: () => void;
}

/**
 * Ollama drops a load whose request is given up, and an analysis can't wait as long as a load takes.
 * So a request without a label waits for it instead, one at a time.
 */
export function keepLoaded(model: ModelConfig): ModelKeeper {
  let waiting: AbortController | null = null;
  let isStopped = false;

  function wake(): void {
    if (waiting || isStopped) return;
    const request = (waiting = new AbortController());
    const deadline = setTimeout(() => request.abort(), LONGEST_LOAD_MS);
    void chat(model, ONE_TOKEN, request.signal)
      // The next analysis meets the same fault, and reports it.
      .catch(() => {})
      .finally(() => {
        clearTimeout(deadline);
        waiting = null;
      });
  }

  wake();
  const timer = setInterval(wake, WAKE_EVERY_MS);
  return {
    wake,
    stop(): void {
      isStopped = true;
      clearInterval(timer);
      waiting?.abort();
    },
  };
}
