/* The ticket, its facts and announcements, and the page on narrow and wide screens and on paper. */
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
.stub .times {
  width: 100%;
  margin-block: 4px 8px;
  padding: 14px 8px;
  border-radius: 14px;
  background: var(--page);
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
  width: min(100%, 280px);
  margin-top: -8px;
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
