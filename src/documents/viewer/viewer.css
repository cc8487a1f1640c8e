.viewer {
  display: contents;
}
.viewer .opening {
  margin: auto;
  color: var(--secondary);
}
.viewer .count {
  display: inline-block;
  min-width: 18px;
  padding: 0 4px;
  border-radius: 9px;
  color: var(--inverse);
  background: var(--warning);
  font:
    600 12px / 18px system-ui,
    sans-serif;
}

/* Only the clauses in view are laid out, which keeps a hundred pages quick. */
.viewer .written > .clause {
  margin: 0 -16px 0 -8px;
  padding: 0 26px 0 8px;
  content-visibility: auto;
  contain-intrinsic-height: auto 5em;
}
.viewer .clause {
  position: relative;
  border-radius: 8px;
}
.viewer .clause:has(> .remark) {
  cursor: pointer;
}
.viewer .clause[data-discussed] {
  background: var(--warningFill);
}
.viewer .written [data-selected] {
  background: var(--primaryFill);
}
.viewer .remark {
  position: absolute;
  inset: 0 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: center;
  width: 26px;
  padding: 0;
  border: 0;
  color: var(--secondary);
  background: none;
  opacity: 0;
  cursor: pointer;
}
.viewer .remark:focus-visible,
.viewer .clause:has(h3) > .remark,
.viewer [data-discussed] > .remark {
  opacity: 1;
}
@media (hover: hover) {
  .viewer .clause:hover > .remark {
    opacity: 1;
  }
}
.viewer .footnotes {
  margin: 2em 0 0;
  padding: 1em 0 0 1.5em;
  border-top: 1px solid var(--fieldBorder);
  font-size: 0.85em;
}

.redline :is(ins, del, mark) {
  border-radius: 3px;
  text-underline-offset: 0.25em;
}
.redline ins {
  color: var(--success);
  background: var(--successFill);
}
.redline del {
  color: var(--error);
  background: var(--errorFill);
}
.redline del + ins {
  margin-left: 0.15em;
}
.redline mark {
  color: inherit;
  background: var(--warningFill);
  text-decoration: underline dotted;
}
.redline .caption {
  padding-top: 6px;
  color: var(--secondary);
  font:
    600 12px / 18px system-ui,
    sans-serif;
}
.redline .clause[data-place] {
  border-radius: 0;
  box-shadow: inset 2px 0 var(--fieldBorder);
}
.redline .clause[data-selected] {
  box-shadow: inset 3px 0 var(--primary);
}
.redline div[data-status='moved_from'] > :last-child {
  color: var(--primary);
  text-decoration: line-through double;
}
.redline div[data-status='moved_to'] > :last-child {
  color: var(--primary);
  text-decoration: underline double;
  text-underline-offset: 0.25em;
}
.redline [data-status='added'] img {
  border: 3px solid var(--success);
}
.redline [data-status='removed'] img {
  border: 3px dashed var(--error);
  opacity: 0.6;
}
