:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  --cjk-font: 'Noto Sans CJK JP';
}

:root:lang(zh) {
  --cjk-font: 'Noto Sans CJK SC';
}

/* A short phone has a plain status bar and no home indicator. */
@media (max-height: 667px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .home-indicator {
    display: none;
  }
}

* {
  font-family: Inter, var(--cjk-font), system-ui, sans-serif !important;
  scrollbar-width: none;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* On a phone, a double tap selects only text that is marked `selectable`. */
body {
  user-select: none;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* A phone's multiline field starts at one line and grows with its text. */
textarea {
  field-sizing: content;
}

/* A phone keeps the layout of a covered screen or tab, and with it a list's scroll position. */
div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A desktop browser reports zero for env(safe-area-inset-*), which the app measures as padding. */
[style*='env(safe-area-inset-top)'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* The filter makes the bars black over light content and white over dark content. */
.system-bar {
  position: fixed;
  z-index: 10001;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

.status-bar {
  inset: 0 0 auto;
  height: var(--inset-top);
  mask:
    url('/status-time.svg') 11% 62% / 36px 14px no-repeat,
    url('/status-icons.svg') 91% 62% / 68px 14px no-repeat;
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
}

#banners {
  position: fixed;
  inset: calc(var(--inset-top) + 4px) 8px auto;
  z-index: 10000;
}

#banners button {
  display: grid;
  gap: 2px;
  width: 100%;
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: #2c2c2e;
  box-shadow: 0 8px 24px rgb(0 0 0 / 30%);
  color: #fff;
  font-size: 14px;
  text-align: start;
  overflow-wrap: anywhere;
  white-space: pre-line;
  cursor: pointer;
}
