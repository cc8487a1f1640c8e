.pdf {
  padding: 8px;
  background: var(--cardAlternate);
  touch-action: pan-x pan-y;
}
.pdf .pages {
  margin: 0 auto;
}
.pdf .sheet {
  position: relative;
  overflow: hidden;
  border-radius: 6px;
  color: var(--ink);
  background: var(--paper);
  text-align: center;
}
.pdf canvas {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
.pdf [data-selected] .sheet {
  outline: 2px solid var(--primary);
}
.pdf .pageFoot {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 44px;
  padding-left: 8px;
  color: var(--secondary);
  content-visibility: auto;
}
.pdf .pageFoot .tool {
  color: var(--primary);
}

.pdfTools {
  display: flex;
  align-items: center;
  padding: 0 4px 0 16px;
  border-top: 1px solid var(--border);
}
.pdfTools label {
  flex: 1;
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
}
.pdfTools input {
  width: 48px;
  height: 32px;
  border: 1px solid var(--fieldBorder);
  border-radius: 8px;
  color: inherit;
  background: none;
  font: inherit;
  font-size: 16px;
  text-align: center;
}
.pdfTools input:not(:focus)::placeholder {
  color: inherit;
}
.pdfTools output {
  min-width: 3em;
  text-align: center;
}

/* pdf.js places each run of text by these variables, unseen above the picture. */
.pdf .textLayer {
  --scale-round-x: 1px;
  --scale-round-y: 1px;
  position: absolute;
  inset: 0;
  line-height: 1;
  text-align: initial;
  transform-origin: 0 0;
}
.pdf .textLayer :is(span, br) {
  position: absolute;
  color: transparent;
  white-space: pre;
  cursor: text;
  font-size: calc(var(--total-scale-factor) * var(--min-font-size, 1) * var(--font-height, 0px));
  transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1))
    scale(calc(1 / var(--min-font-size, 1)));
  transform-origin: 0 0;
}
.pdf .textLayer ::selection {
  color: transparent;
  background: rgb(0 105 180 / 25%);
}
.pdf [data-main-rotation='90'] {
  transform: rotate(90deg) translateY(-100%);
}
.pdf [data-main-rotation='180'] {
  transform: rotate(180deg) translate(-100%, -100%);
}
.pdf [data-main-rotation='270'] {
  transform: rotate(270deg) translateX(-100%);
}
