// A page whose time the test controls.

/** Fake timers leave animations on the browser's own time. This moves them with the faked frames instead. */
function stepAnimations() {
  const { animate } = Element.prototype;
  Element.prototype.animate = function (...given) {
    const animation = animate.apply(this, given);
    function stepFrom(startMs) {
      if (animation.playState === 'idle') return;
      animation.pause();
      animation.currentTime = performance.now() - startMs;
      requestAnimationFrame(() => stepFrom(startMs));
    }
    return Object.defineProperty(animation, 'startTime', { set: stepFrom });
  };
}

/** Call it before `open`. Time runs on until `freezeTime`, and `page.clock` can skip it. */
export async function installClock(page) {
  await page.clock.install();
  await page.addInitScript(stepAnimations);
}

/** Stops the page's time, which then moves only with `page.clock.runFor` and `fastForward`. */
export async function freezeTime(page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
}
