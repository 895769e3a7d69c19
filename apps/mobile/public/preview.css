:root {
  color-scheme: light dark;
  --border: light-dark(#d4d6dd, #38383a);
  --primary: light-dark(#0a66e4, #4da3ff);
  --secondary: light-dark(#565961, #ababab);
  font:
    14px/1.4 Inter,
    system-ui,
    sans-serif;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  margin: 0;
  background: light-dark(#e4e5ea, #111113);
}

iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 40px);
  border: 8px solid light-dark(#16161a, #3a3a3e);
  border-radius: 48px;
  background: Canvas;
  box-shadow: 0 20px 50px rgb(0 0 0 / 25%);
}

#panel {
  width: 400px;
  max-height: min(860px, 100dvh - 24px);
  overflow-y: auto;
}

section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: light-dark(#fff, #1c1c1e);
}

h2,
section p {
  margin: 0;
}

h2 {
  font-size: 15px;
}

section p,
small {
  color: var(--secondary);
}

small {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

a {
  color: var(--primary);
}

.row {
  display: flex;
  align-items: center;
  gap: 8px;
}

.row > :first-child {
  flex: 1;
  min-width: 0;
}

button,
select,
input[type='text'],
::file-selector-button {
  min-height: 30px;
  padding: 0 10px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: light-dark(#f2f3f6, #2c2c2e);
  color: inherit;
  font: inherit;
}

button,
::file-selector-button {
  flex: none;
  color: var(--primary);
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.6;
}

input[type='file'] {
  width: 220px;
}

section [role='alert'] {
  color: light-dark(#c81e15, #ff6961);
}

@media (max-width: 860px) {
  iframe {
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
    box-shadow: none;
  }

  #panel {
    display: none;
  }
}
