/* The ticket page's layout. Its colours and fonts are put in front of this by pageFrame.js. */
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
  font-weight: 700;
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

.holder {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  padding: 20px 24px;
}
.holder .lead {
  font-size: 1.125rem;
}
.stub {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  justify-items: center;
  gap: 8px;
  padding: 24px;
  text-align: center;
}
.stub > .disc {
  width: 56px;
  height: 56px;
  margin-bottom: 4px;
  border-radius: 20px;
  font-size: 21px;
}
.stub > .quiet {
  max-width: 21rem;
}
.stub form {
  width: 100%;
  margin-block: 8px;
}
/* The tear line of a paper ticket, with a notch at each end. */
.holder + .stub {
  border-top: 2px dashed var(--border);
}
.holder + .stub::before,
.holder + .stub::after {
  content: '';
  position: absolute;
  top: -11px;
  width: 10px;
  height: 20px;
  background: color-mix(in srgb, var(--indigo) 6%, var(--page));
}
.holder + .stub::before {
  left: 0;
  border-radius: 0 10px 10px 0;
}
.holder + .stub::after {
  right: 0;
  border-radius: 10px 0 0 10px;
}
.qr {
  width: min(100%, 256px);
  margin-block: -16px -12px;
  forced-color-adjust: none;
}
.qr svg {
  display: block;
}
.figure {
  font-size: 1.375rem;
  letter-spacing: 0.12em;
  user-select: all;
}

.facts {
  gap: 20px;
  padding: 24px;
}
.fact {
  display: flex;
  gap: 14px;
}
.fact > div {
  flex: 1;
  min-width: 0;
}
.fact .label {
  margin-bottom: 4px;
}
.times {
  display: flex;
  flex-direction: column;
  gap: 8px;
}
.times.event .own {
  order: 1;
}
.times.event .own .lead,
.times.viewer .own:not([hidden]) + div .lead {
  color: var(--secondary);
  font: inherit;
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

.news {
  gap: 8px;
  margin-top: 8px;
}
.news h2 {
  padding-inline: 8px;
  font-size: 1.125rem;
}
.news article {
  gap: 4px;
  padding: 16px 20px;
  border-left: 3px solid var(--solid);
  border-radius: 14px;
}
.news .message {
  font-size: 0.9375rem;
  white-space: pre-line;
  unicode-bidi: plaintext;
}
footer {
  padding-inline: 24px;
  text-align: center;
}

@media (max-width: 359px) {
  .holder,
  .stub,
  .facts {
    padding-inline: 16px;
  }
}

@media screen and (min-width: 56rem) {
  header {
    padding: 64px 0 104px;
  }
  h1 {
    font-size: 2.5rem;
  }
  .wide .column {
    max-width: 56rem;
  }
  .wide main {
    grid-template-columns: 24rem minmax(0, 1fr);
    align-items: start;
    gap: 24px;
  }
  .wide footer {
    grid-column: 1 / -1;
  }
}

@media print {
  body,
  header,
  header .chip {
    background: none;
    color: var(--ink);
  }
  header {
    padding: 0 0 16px;
  }
  header .chip {
    padding: 0;
  }
  main.column {
    margin-top: 0;
    padding-bottom: 0;
  }
  .card {
    border: 1px solid var(--secondary);
    box-shadow: none;
    break-inside: avoid;
  }
  .holder + .stub::before,
  .holder + .stub::after,
  .button,
  .news {
    display: none;
  }
}
