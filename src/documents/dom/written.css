/* A written body looks the same in the editor, the reader and the redline. */
.written {
  max-width: 780px;
  margin: 0 auto;
  padding: 16px 16px 48px;
  font:
    calc(1rem * var(--fontScale)) / 1.55 Tinos,
    'Times New Roman',
    'Noto Serif',
    serif;
  white-space: pre-wrap;
  overflow-wrap: break-word;
  tab-size: 4;
}
.written :is(p, h2, h3, h4, figure) {
  margin: 0;
  padding: 0.25em 0 0.25em calc(var(--indent, 0) * min(1.5em, 4cqw));
  min-height: 2.05em;
  font-size: 1em;
}
.written :is(h2, h3, h4) {
  padding-top: 0.7em;
}
.written h2 {
  font-size: 1.2em;
}
.written [data-align='center'] {
  text-align: center;
  text-wrap: balance;
}
.written [data-align='right'] {
  text-align: right;
}
.written img {
  max-width: 100%;
  height: auto;
  vertical-align: bottom;
  background: var(--paper);
}
.written :is(sup, sub) {
  line-height: 0;
}
.written .footnote {
  color: var(--primary);
}

.written .tableWrapper {
  margin: 0.5em 0;
  overflow-x: auto;
}
/* The editor sets widths in pixels, which here serve as proportions. */
.written table {
  width: 100% !important;
  border-collapse: collapse;
  font-size: 0.92em;
}
.written :is(td, th) {
  position: relative;
  min-width: 2.5em;
  padding: 0 0.5em;
  border: 1px solid var(--fieldBorder);
  text-align: start;
  vertical-align: top;
}

.written [data-borderless] :is(td, th) {
  border-color: transparent;
}

/* Justified lines have wide gaps on a phone. */
@container (min-width: 560px) {
  .written {
    padding: 32px 48px 64px;
    font-size: calc(1.0625rem * var(--fontScale));
  }
  .written [data-align='justify'] {
    text-align: justify;
  }
}
