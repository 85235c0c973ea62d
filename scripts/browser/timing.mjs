/**
 * Runs in the page before the app, so it must be self-contained. It sets `window.elapsedMs` to the
 * launch time, and defines `window.recordLatency`, which sets it to the latency of the next input.
 */
export function installTiming() {
  /**
   * Records the time from `startTimeMs` to the end of the first frame in which `isDone()` holds.
   */
  async function recordElapsedTime(startTimeMs, isDone) {
    do {
      await new Promise(requestAnimationFrame);
    } while (!isDone());
    // A user-blocking task runs directly after the frame's paint, ahead of any queued timers.
    await window.scheduler.postTask(() => {}, { priority: 'user-blocking' });
    window.elapsedMs = performance.now() - startTimeMs;
  }

  window.recordLatency = (eventType, expectedText) => {
    const initialText = document.body.innerText;
    const hasResult = () => {
      const text = document.body.innerText;
      return text !== initialText && text.includes(expectedText);
    };
    window.elapsedMs = null;
    window.addEventListener(eventType, (event) => recordElapsedTime(event.timeStamp, hasResult), {
      capture: true,
      once: true,
    });
  };

  recordElapsedTime(0, () => document.querySelector('[aria-label="New test"]'));
}
