/** Pastes a round's link into the dialog on Home. Its first patient is ill, so their review has every part. */
export const pasteRound = (page) => page.getByRole('textbox').fill('eyekit://cases?seed=30&topic=pupils');

/** Calls every remaining patient healthy, as far as the summary. It clicks from inside the page, which is far quicker. */
export const finishRound = (page, { cases, chooser, practice }) =>
  page.evaluate(
    async ([labels, last]) => {
      const find = (label) =>
        [...document.querySelectorAll('[role=button], button, [role=radio]')].findLast(
          (control) =>
            (control.ariaLabel ?? control.textContent) === label &&
            control.checkVisibility() &&
            control.ariaDisabled !== 'true',
        );
      while (!find(last)) {
        labels.map(find).find(Boolean)?.click();
        await new Promise(requestAnimationFrame);
      }
    },
    [[practice.check, chooser.healthy, cases.toCondition, cases.answer, cases.next, cases.finish], cases.newRound],
  );
