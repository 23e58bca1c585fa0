<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dear Morrow</title>
    <link rel="icon" href="/favicon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f9f3e8;
      }
      #root {
        display: flex;
      }
      /* A phone's multiline input grows with its text and sets the direction per paragraph. */
      #root textarea {
        field-sizing: content;
        unicode-bidi: plaintext;
        overflow: hidden;
      }
      #root :is(input, textarea) {
        outline: none;
        caret-color: var(--color-accent);
      }
      /* Overrides the gray of Tailwind's browser reset. */
      #root ::placeholder,
      #root :placeholder-shown {
        color: var(--color-inkSoft);
      }
      #root ::selection {
        background: color-mix(in srgb, var(--color-accent) 30%, transparent);
      }
      /* A phone keeps the layout, and so the scroll position, of a covered screen. */
      #root div[style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      /* A phone's scroll indicators take no room. */
      #root * {
        scrollbar-width: none;
      }
      /* On a phone, a swipe that starts on a photo scrolls the page unless the photo is held. */
      #root [data-testid="draggable-print"] {
        touch-action: pan-y !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
