.surface .tools {
  flex: none;
  display: flex;
  align-items: center;
  padding: 2px;
  overflow-x: auto;
}
.surface .formatting {
  flex-wrap: wrap;
  border-bottom: 1px solid var(--border);
}
.surface .formatting select {
  flex: 0 0 124px;
  min-width: 0;
  padding: 0 4px 0 8px;
  font-size: 16px;
  text-overflow: ellipsis;
}
.surface .formatting option {
  background: var(--card);
}
/* Below the text, so that it does not jump when they come and go. */
.surface .tools:not(.formatting) {
  order: 1;
  border-top: 1px solid var(--border);
}
.surface .nodeText {
  gap: 8px;
  padding: 4px 8px 4px 16px;
}
.surface .nodeText input {
  flex: 1;
  min-width: 0;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--fieldBorder);
  border-radius: 12px;
  color: inherit;
  background: var(--groupedCard);
  font-size: 16px;
}
@container (max-width: 479px) {
  .surface .formatting select {
    flex: 0 0 calc(100% - 5 * 44px);
  }
  .surface [data-expanded='false'] .expander ~ .tool {
    display: none;
  }
}
@container (min-width: 480px) {
  .surface .formatting .expander {
    display: none;
  }
}

.editor .written {
  min-height: 100%;
  counter-reset: footnote;
}
.surface .editor .written:focus-visible {
  outline: none;
}
.editor .written:has(> p:only-child:not([data-number]) > br:only-child)::before {
  content: attr(aria-placeholder);
  position: absolute;
  padding-top: 0.25em;
  color: var(--secondary);
  pointer-events: none;
}
.editor [data-number]::before {
  content: attr(data-number) ' ';
}
.editor .footnote {
  padding: 0.6em 0.2em;
  cursor: pointer;
}
.editor .footnote::after {
  counter-increment: footnote;
  content: counter(footnote);
}
.editor .written [data-flag] {
  margin: 8px 0;
  border-radius: 2px;
  background: var(--warningFill);
  box-shadow: 0 0 0 3px var(--warningFill);
}
.editor [data-flag]::after {
  content: attr(data-flag);
  display: block;
  color: var(--warning);
  font:
    600 12px / 18px system-ui,
    sans-serif;
}
.editor img.missing {
  background: var(--border);
}
.editor .written [data-borderless] :is(td, th) {
  border: 1px dashed var(--border);
}
.editor .written .tableWrapper {
  overflow: visible;
}
.editor .selectedCell {
  background: var(--primaryFill);
}
.editor .ProseMirror-selectednode {
  border-radius: 4px;
  outline: 2px solid var(--primary);
}
