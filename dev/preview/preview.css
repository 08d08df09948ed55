@import '@fontsource-variable/inter';

:root {
  --ink: #1b1233;
  --quiet: #4a4163;
  --violet: #3b1a80;
  --tint: #efe9ff;
  --line: #ddd7ec;
  --system-blue: #0a56c2;
  /* Bundled, so that words take the same room on every computer. */
  --system-font: 'Inter Variable', 'Noto Sans CJK JP', sans-serif;
}

body {
  margin: 0;
  color: var(--ink);
  background: #e9e6f1;
  font: 14px var(--system-font);
}

.framed {
  box-sizing: border-box;
  display: flex;
  justify-content: center;
  align-items: center;
  gap: clamp(24px, 4vw, 64px);
  min-height: 100dvh;
  padding: 12px;
}

.side {
  display: grid;
  grid-template-rows: minmax(0, auto) 96px;
  align-items: start;
  gap: 12px;
  width: clamp(420px, 36vw, 468px);
  max-height: calc(100dvh - 8px);
  margin-block: -8px;
}

#caption {
  margin: 0;
  color: white;
}

.side #caption {
  box-sizing: border-box;
  max-height: 100%;
  overflow-y: auto;
  padding: 10px 16px;
  border-radius: 4px 16px 16px;
  background: var(--ink);
  line-height: 1.35;
  white-space: pre-line;
}

#caption::before {
  content: attr(data-speaker) ': ';
  color: #cdbcff;
  font-weight: 700;
}
