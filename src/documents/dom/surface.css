.surface {
  inset: 0;
  display: flex;
  flex-direction: column;
  container-type: inline-size;
  color: var(--text);
  background: var(--card);
  font:
    500 calc(0.875rem * var(--fontScale)) / 1.4 system-ui,
    sans-serif;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}
.surface * {
  box-sizing: border-box;
}
.surface :focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: -2px;
}
.surface .scroller {
  flex: 1;
  min-height: 0;
  overflow: auto;
}

.surface .tool {
  flex: none;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: 44px;
  min-height: 44px;
  padding: 0 11px;
  border: 0;
  border-radius: 12px;
  color: inherit;
  background: none;
  font: inherit;
  white-space: nowrap;
  cursor: pointer;
}
.surface .tool:active {
  opacity: 0.6;
}
.surface .tool:disabled {
  opacity: 0.35;
  cursor: default;
}
.surface .tool[aria-pressed='true'] {
  color: var(--primary);
  background: var(--border);
}
@media (hover: hover) {
  .surface .tool:enabled:hover {
    background: var(--border);
  }
}
