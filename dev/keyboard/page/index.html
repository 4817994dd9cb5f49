<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tolka keyboard viewer</title>
    <style>
      @font-face {
        font-family: Inter;
        src: url(/regular.ttf);
      }
      @font-face {
        font-family: Inter;
        font-weight: 600;
        src: url(/bold.ttf);
      }
      body {
        display: flex;
        flex-wrap: wrap;
        gap: 32px;
        align-items: start;
        margin: 24px;
        background: light-dark(#dce3ee, #05080d);
        font:
          14px Inter,
          sans-serif;
      }
      #phone {
        overflow: hidden;
        background: light-dark(#fff, #0d1117);
      }
      #notes {
        height: 72px;
        padding: 16px;
        overflow: auto;
        font-size: 17px;
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
      #notes u {
        padding-right: 1px;
        border-right: 2px solid light-dark(#0a5fd0, #00e592);
        text-decoration-color: light-dark(#0a5fd0, #00e592);
      }
      #keyboard {
        position: relative;
        padding-bottom: 12px;
        touch-action: none;
        user-select: none;
      }
      #keyboard div,
      #keyboard svg {
        position: absolute;
        box-sizing: border-box;
      }
      .layer {
        overflow: hidden;
        pointer-events: none;
      }
      .label {
        display: flex;
        align-items: center;
        line-height: 1.25;
      }
      .label span {
        display: -webkit-box;
        flex: 1;
        min-width: 0;
        overflow: hidden;
        -webkit-box-orient: vertical;
        white-space: pre-line;
        overflow-wrap: anywhere;
      }
      .label span.single-line {
        display: block;
        line-height: 1.6;
        white-space: pre;
        text-overflow: ellipsis;
      }
      form,
      label {
        display: grid;
        gap: 12px;
      }
      label {
        grid-template-columns: 110px 220px;
        justify-items: start;
      }
    </style>
    <script type="module" src="/viewer.js"></script>
  </head>
  <body>
    <main id="phone">
      <div
        id="notes"
        role="textbox"
        aria-label="Notes"
        aria-readonly="true"
        dir="auto"
      ></div>
      <div id="keyboard"></div>
    </main>
    <form>
      <label
        >Layout
        <select name="layout"></select
      ></label>
      <label
        >Field
        <select name="type">
          <option>text</option>
          <option>email</option>
          <option>url</option>
          <option>number</option>
          <option>phone</option>
          <option>password</option>
        </select></label
      >
      <label
        >Width
        <select name="width">
          <option>390</option>
          <option>320</option>
          <option>430</option>
          <option>844</option>
        </select></label
      >
      <label
        >Copied text <input name="clipboardText" value="Hola, ¿cómo estás?"
      /></label>
      <label>Dark <input name="isDark" type="checkbox" /></label>
      <label>Online <input name="isOnline" type="checkbox" checked /></label>
      <label
        >Full access <input name="hasFullAccess" type="checkbox" checked
      /></label>
      <output></output>
    </form>
  </body>
</html>
