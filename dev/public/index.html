<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Talus</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #060908;
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
      }
      /* On a phone, a multiline input grows with its text, and scroll bars take no width. */
      #root textarea {
        field-sizing: content;
        flex-shrink: 0;
      }
      #root :is(input, textarea) {
        outline: none;
      }
      /* Tailwind's browser reset would override the input's placeholderTextColor. */
      #root ::placeholder {
        color: var(--placeholderTextColor);
      }
      /* On a phone, text in a row can shrink below its longest word. */
      :where(#root [dir='auto']) {
        min-width: 0;
      }
      /* On a phone, a flex item does not shrink by default. */
      #root svg {
        flex-shrink: 0;
      }
      /* On a phone, a row's horizontal swipe gesture leaves vertical scrolling enabled. */
      #root [style*='touch-action']:not([role='dialog'] *) {
        touch-action: pan-y !important;
      }
      #root * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
