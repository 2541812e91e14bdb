/* The attendee pages' type, frame and controls. pageFrame.js puts the colours before this. */
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
html {
  color-scheme: only light;
  -webkit-text-size-adjust: 100%;
}
body {
  background: var(--page);
  color: var(--ink);
  font:
    1rem/1.5 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  word-spacing: 0.06em;
}
h1,
h2,
h3,
.button,
.chip,
.figure,
.label,
.lead {
  font-family: Outfit, system-ui, sans-serif;
  font-weight: 600;
  line-height: 1.25;
}
h1 {
  font-size: clamp(1.625rem, 8vw, 2rem);
  line-height: 1.15;
  letter-spacing: -0.01em;
}
h1.long {
  font-size: 1.375rem;
}
h2 {
  font-size: 1.375rem;
}
h3,
.lead {
  font-size: 1.0625rem;
}
.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.quiet {
  color: var(--secondary);
  font-size: 0.875rem;
}
.label {
  color: var(--secondary);
  font-size: 0.8125rem;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.column {
  max-width: 30rem;
  margin-inline: auto;
  padding-inline: 16px;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-content: start;
}

header {
  padding: 32px 0 72px;
  background: linear-gradient(135deg, var(--from), var(--to));
  color: var(--card);
}
header .column {
  padding-inline: 24px;
}
header .chip {
  margin-bottom: 14px;
  background: rgb(15 23 42 / 22%);
  color: inherit;
}
main.column {
  margin-top: -48px;
  padding-bottom: 40px;
}

.card {
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 6px 24px color-mix(in srgb, var(--indigo) 10%, transparent);
}
.chip {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  padding: 5px 12px;
  border-radius: 14px;
  background: var(--pale);
  color: var(--text);
  font-size: 0.875rem;
}
.disc {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 14px;
  background: var(--pale);
  color: var(--text);
  font-size: 16px;
}
.notice {
  display: flex;
  gap: 8px;
  padding: 16px;
  background: var(--pale);
  color: var(--text);
  font-size: 0.875rem;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: 48px;
  padding: 8px 16px;
  border: 1px solid transparent;
  border-radius: 28px;
  background: var(--pale);
  color: var(--text);
  font-size: 1rem;
  text-decoration: none;
  cursor: pointer;
}
button.button {
  min-height: 56px;
  background: linear-gradient(90deg, var(--from), var(--to)) border-box;
  box-shadow: 0 6px 16px color-mix(in srgb, var(--indigo) 28%, transparent);
  color: var(--card);
  font-size: 1.125rem;
}
.button:hover {
  filter: brightness(0.97);
}
.button:active {
  filter: brightness(0.9);
  transform: scale(0.98);
}
.button:focus-visible {
  outline: 3px solid var(--ink);
  outline-offset: 2px;
}

h1,
.stub,
.times,
footer {
  text-wrap: balance;
}
footer {
  padding-inline: 24px;
  text-align: center;
}
