<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <!-- Dark Reader would repaint stimuli and black out the screen light. The app has a dark scheme of its own. -->
    <meta name="darkreader-lock" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      /* A stimulus is its colours. The app follows a high-contrast theme by turning light or dark with it. */
      html {
        forced-color-adjust: none;
      }
      /* A swipe must not leave the page or reload it. Chromium ignores this rule on the body. */
      html,
      body {
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
        hyphens: auto;
        hyphenate-limit-chars: 14 5 5;
        background: #f7f3ea;
      }
      #root {
        display: flex;
      }
      /* Behind another page, a list would measure its rows as nothing, and come back with them in a heap. */
      [style*='display: none']:has([data-testid='recycling-list']) {
        display: flex !important;
        visibility: hidden;
        content-visibility: hidden;
      }
      :focus-visible {
        outline: 2px solid #b23a1c;
        outline-offset: 2px;
      }
      /* A title or a stage takes the focus only to be the place that Tab starts from. */
      [tabindex='-1']:focus-visible {
        outline: none;
      }
      /* Unlike dir="auto" alone, this passes over an isolated "4.1 mm" at the start of an Arabic sentence. */
      [dir='auto']:not(input, textarea) {
        unicode-bidi: plaintext;
      }
      :placeholder-shown {
        direction: inherit;
      }
      input[type='range'] {
        appearance: none;
        width: 100%;
        height: 44px;
        margin: 0;
        cursor: pointer;
        touch-action: pan-y;
        --towards: right;
        background: linear-gradient(to var(--towards), var(--colour) var(--filled), var(--track) 0) center / 100% 2px
          no-repeat;
      }
      input[type='range']:dir(rtl) {
        --towards: left;
      }
      input[type='range']::-webkit-slider-thumb {
        appearance: none;
        width: 22px;
        height: 22px;
        border-radius: 50%;
        background: var(--colour);
      }
      input[type='range']::-moz-range-thumb {
        width: 22px;
        height: 22px;
        border: 0;
        border-radius: 50%;
        background: var(--colour);
      }
      #first-download:not([hidden]) {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        padding: 24px;
        font:
          1rem/1.5 system-ui,
          sans-serif;
        accent-color: #b23a1c;
      }
      #first-download h1 {
        margin: 0;
        font:
          1.75rem/1.2 Georgia,
          serif;
      }
      #first-download button {
        min-height: 48px;
        border: 0;
        border-radius: 6px;
        font: inherit;
        font-weight: 600;
        color: #ffffff;
        background: #b23a1c;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #161412;
        }
        :focus-visible {
          outline-color: #f2906f;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
